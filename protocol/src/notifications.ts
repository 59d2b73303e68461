import { z } from 'zod';

import { counterSchema } from './primitives';
import { truncateGraphemes } from './text';
import { languageTagSchema } from './users';

const PUSH_TOKEN_MAX_LENGTH = 1024;
const BODY_MAX_LENGTH = 160;
// A code unit takes at most 3 bytes of UTF-8, and a push payload is limited to 4 KiB.
const BODY_MAX_CODE_UNITS = 600;

export const pushRegistrationSchema = z.object({
  token: z
    .string()
    .max(PUSH_TOKEN_MAX_LENGTH)
    .regex(/^[\w:.-]+$/, 'must be an APNs or FCM device token'),
  /** The language of the app's interface, in which the server writes this device's pushes. */
  language: languageTagSchema,
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

/** `isPushEnabled` is false on a server without a push gateway. */
export const pushStatusSchema = z.object({ isPushEnabled: z.boolean() });
export type PushStatus = z.infer<typeof pushStatusSchema>;

/** What a notification is about, which decides what a tap opens and when it is dismissed. */
export const notificationTargetSchema = z.discriminatedUnion('type', [
  // With `callId`, the notification of a call's message replaces that of its ringing.
  z.object({
    type: z.literal('message'),
    conversationId: z.string(),
    seq: counterSchema,
    callId: z.string().optional(),
  }),
  z.object({ type: z.literal('friendRequest'), userId: z.string() }),
  z.object({ type: z.literal('deviceTransfer'), transferId: z.string() }),
  z.object({ type: z.literal('call'), callId: z.string(), conversationId: z.string() }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface NotificationContent {
  target: NotificationTarget;
  title: string;
  body: string;
  isSilent?: boolean;
}

/** Android plays a notification's sound according to its channel. */
export type NotificationChannel = 'messages' | 'calls' | 'silent';

export function getNotificationChannel({ target, isSilent }: NotificationContent): NotificationChannel {
  if (isSilent) {
    return 'silent';
  }
  return target.type === 'call' ? 'calls' : 'messages';
}

/** The same for a push and a local notification. The system replaces a shown notification that has the same id. */
export function getNotificationId(target: NotificationTarget): string {
  switch (target.type) {
    case 'message':
      return target.callId ? `call:${target.callId}` : `message:${target.conversationId}:${target.seq}`;
    case 'deviceTransfer':
      return `deviceTransfer:${target.transferId}`;
    case 'friendRequest':
      return `friendRequest:${target.userId}`;
    case 'call':
      return `call:${target.callId}`;
  }
}

export function truncateNotificationBody(body: string): string {
  if (body.length <= BODY_MAX_LENGTH) {
    return body;
  }
  let maxLength = BODY_MAX_LENGTH;
  let truncatedBody = truncateGraphemes(body, maxLength);
  while (truncatedBody.length > BODY_MAX_CODE_UNITS) {
    maxLength = Math.floor(maxLength / 2);
    truncatedBody = truncateGraphemes(truncatedBody, maxLength);
  }
  return truncatedBody === body ? body : `${truncatedBody}…`;
}
