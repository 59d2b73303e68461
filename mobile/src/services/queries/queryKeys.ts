export const ACCOUNT_QUERY_KEY = ['account'];
export const CONTACTS_QUERY_KEY = ['contacts'];
export const FRIEND_REQUESTS_QUERY_KEY = ['friendRequests'];
export const PROFILES_QUERY_KEY = ['profiles'];
