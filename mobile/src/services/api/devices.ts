import {
  deviceDescriptionSchema,
  deviceLinkResultSchema,
  deviceLinkSchema,
  deviceSchema,
  type Device,
  type DeviceDescription,
  type DeviceLink,
  type SessionGrant,
} from '@tern/protocol';

import type { HttpClient } from './createHttpClient';

export async function fetchDevices(http: HttpClient): Promise<Device[]> {
  const response = await http.get('/devices');
  return deviceSchema.array().parse(response.data);
}

export async function renameDevice(http: HttpClient, deviceId: string, name: string): Promise<void> {
  await http.patch(`/devices/${deviceId}`, { name });
}

export async function signOutDevice(http: HttpClient, deviceId: string): Promise<void> {
  await http.delete(`/devices/${deviceId}`);
}

export async function createDeviceLink(http: HttpClient, device: DeviceDescription): Promise<DeviceLink> {
  const response = await http.post('/auth/device-links', { device });
  return deviceLinkSchema.parse(response.data);
}

/** Returns null until the link is approved. */
export async function collectLinkedSession(http: HttpClient, link: DeviceLink): Promise<SessionGrant | null> {
  const response = await http.post('/auth/sign-in/device-link', link);
  return deviceLinkResultSchema.parse(response.data).grant;
}

export async function fetchLinkingDevice(http: HttpClient, code: string): Promise<DeviceDescription> {
  const response = await http.get(`/device-links/${code}`);
  return deviceDescriptionSchema.parse(response.data);
}

export async function approveDeviceLink(http: HttpClient, code: string): Promise<void> {
  await http.post(`/device-links/${code}/approval`);
}
