import { z } from 'zod';

import { deviceDescriptionSchema, deviceNameSchema, sessionGrantSchema } from './accounts';
import { timestampSchema } from './primitives';

export const DEVICE_LINK_LIFETIME_MS = 2 * 60_000;

// Not a `tern://` URL, so that neither a tapped link nor the system's camera can hand a code to the app.
const DEVICE_LINK_PAYLOAD_PREFIX = 'tern-device-link ';

/** A device that is signed in. */
export const deviceSchema = deviceDescriptionSchema.extend({
  id: z.string(),
  isOnline: z.boolean(),
  lastSeenAt: timestampSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceUpdateSchema = z.object({ name: deviceNameSchema });

export const newDeviceLinkSchema = z.object({ device: deviceDescriptionSchema });

/** 128 random bits in base64url. */
export const deviceLinkTokenSchema = z.string().regex(/^[\w-]{22}$/);

/** `code` is shown in the QR code. `secret` stays on the new device, and is needed to collect the session. */
export const deviceLinkSchema = z.object({ code: deviceLinkTokenSchema, secret: deviceLinkTokenSchema });
export type DeviceLink = z.infer<typeof deviceLinkSchema>;

/** `grant` is null until a signed-in device has approved the link. */
export const deviceLinkResultSchema = z.object({ grant: sessionGrantSchema.nullable() });
export type DeviceLinkResult = z.infer<typeof deviceLinkResultSchema>;

export function formatDeviceLinkPayload(code: string): string {
  return DEVICE_LINK_PAYLOAD_PREFIX + code;
}

/** Returns the code in the text of a scanned QR code, or null if the text is not a device link. */
export function parseDeviceLinkPayload(payload: string): string | null {
  if (!payload.startsWith(DEVICE_LINK_PAYLOAD_PREFIX)) {
    return null;
  }
  return deviceLinkTokenSchema.safeParse(payload.slice(DEVICE_LINK_PAYLOAD_PREFIX.length)).data ?? null;
}
