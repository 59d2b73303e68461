import { z } from 'zod';

import { attachmentSchema } from './attachments';
import { counterSchema, idSchema, timestampSchema } from './primitives';

export const DEVICE_TRANSFER_LIFETIME_MS = 7 * 24 * 60 * 60_000;

/** `queued` means that the server holds the whole file, and `delivered` that the target does. */
export const DEVICE_TRANSFER_STATUSES = ['uploading', 'queued', 'delivered', 'failed'] as const;
export type DeviceTransferStatus = (typeof DEVICE_TRANSFER_STATUSES)[number];

export const DEVICE_TRANSFER_FAILURE_REASONS = ['cancelled', 'upload_failed', 'expired', 'signed_out'] as const;
export type DeviceTransferFailureReason = (typeof DEVICE_TRANSFER_FAILURE_REASONS)[number];

/** An `observer` is any other device of the same user. It lists the transfer, but does not receive the file. */
export type DeviceTransferRole = 'source' | 'target' | 'observer';

export const deviceTransferSchema = z.object({
  id: z.string(),
  fromDeviceId: z.string(),
  fromDeviceName: z.string(),
  toDeviceId: z.string(),
  toDeviceName: z.string(),
  attachment: attachmentSchema,
  status: z.enum(DEVICE_TRANSFER_STATUSES),
  failureReason: z.enum(DEVICE_TRANSFER_FAILURE_REASONS).nullable(),
  /** How far the upload had come when it failed. */
  failedAtBytes: counterSchema,
  expiresAt: timestampSchema,
});
export type DeviceTransfer = z.infer<typeof deviceTransferSchema>;

/** `attachment` describes a file whose upload has yet to start. */
export const newDeviceTransferSchema = z.object({
  toDeviceId: idSchema,
  attachment: attachmentSchema.extend({ kind: z.enum(['photo', 'file']) }),
});
export type NewDeviceTransfer = z.infer<typeof newDeviceTransferSchema>;

/** `uploading` retries a failed transfer. */
export const deviceTransferUpdateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['uploading', 'queued', 'delivered']) }),
  z.object({
    status: z.literal('failed'),
    failureReason: z.enum(['cancelled', 'upload_failed']),
    failedAtBytes: counterSchema.optional(),
  }),
]);
export type DeviceTransferUpdate = z.infer<typeof deviceTransferUpdateSchema>;

/** Reported by the source while `uploading`, and by the target while `queued`. */
export const deviceTransferProgressSchema = z.object({
  transferId: idSchema,
  status: z.enum(DEVICE_TRANSFER_STATUSES),
  transferredBytes: counterSchema,
});
export type DeviceTransferProgress = z.infer<typeof deviceTransferProgressSchema>;

export function getTransferRole(
  { fromDeviceId, toDeviceId }: Pick<DeviceTransfer, 'fromDeviceId' | 'toDeviceId'>,
  deviceId: string,
): DeviceTransferRole {
  if (deviceId === fromDeviceId) {
    return 'source';
  }
  return deviceId === toDeviceId ? 'target' : 'observer';
}

export function isPendingTransfer({ status }: Pick<DeviceTransfer, 'status'>): boolean {
  return status === 'uploading' || status === 'queued';
}
