export const DEVICES_QUERY_KEY = ['devices'];
export const DEVICE_TRANSFERS_QUERY_KEY = ['deviceTransfers'];
