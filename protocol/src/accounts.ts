import { z } from 'zod';

import { addressSchema } from './addresses';
import { CODE_LENGTH, DEVICE_NAME_MAX_LENGTH, PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from './limits';
import { hasAnyField, idSchema } from './primitives';
import { countGraphemes, createNameSchema, normalizeDigits } from './text';
import { displayNameSchema, languageTagSchema, userProfileSchema } from './users';

// NFKC makes a password match whichever keyboard composed its characters.
export const passwordSchema = z.string().min(1).max(PASSWORD_MAX_LENGTH, { abort: true }).normalize('NFKC');

export const newPasswordSchema = passwordSchema.refine(
  (password) => countGraphemes(password) >= PASSWORD_MIN_LENGTH,
  `must have at least ${PASSWORD_MIN_LENGTH} characters`,
);

export const codeSchema = z.string().overwrite(normalizeDigits).length(CODE_LENGTH).regex(/^\d+$/);

export const DEVICE_PLATFORMS = ['ios', 'android'] as const;

export const deviceNameSchema = createNameSchema(DEVICE_NAME_MAX_LENGTH).min(1);

export const deviceDescriptionSchema = z.object({
  name: deviceNameSchema,
  platform: z.enum(DEVICE_PLATFORMS),
  isTablet: z.boolean().optional(),
});
export type DeviceDescription = z.infer<typeof deviceDescriptionSchema>;

export const codeRequestSchema = z.object({
  address: addressSchema,
  /** The language of the e-mail or SMS. */
  language: languageTagSchema.default('en'),
});

export const signUpRequestSchema = z.object({
  address: addressSchema,
  code: codeSchema,
  displayName: displayNameSchema,
  password: newPasswordSchema,
  preferredLanguage: languageTagSchema,
  discoverableByPhone: z.boolean().default(false),
  device: deviceDescriptionSchema,
});
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

export const passwordSignInRequestSchema = z.object({
  address: addressSchema,
  password: passwordSchema,
  device: deviceDescriptionSchema,
});
export type PasswordSignInRequest = z.infer<typeof passwordSignInRequestSchema>;

export const codeSignInRequestSchema = z.object({
  address: addressSchema,
  code: codeSchema,
  device: deviceDescriptionSchema,
});
export type CodeSignInRequest = z.infer<typeof codeSignInRequestSchema>;

export const passwordResetRequestSchema = codeSignInRequestSchema.extend({ password: newPasswordSchema });
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;

/** Preferences that apply on all of a user's devices. */
export const accountSettingsSchema = z.object({
  preferredLanguage: languageTagSchema,
  discoverableByPhone: z.boolean(),
  sharesLastSeen: z.boolean(),
  sharesReadReceipts: z.boolean(),
  showsNotifications: z.boolean(),
  showsNotificationPreviews: z.boolean(),
  playsNotificationSound: z.boolean(),
});
export type AccountSettings = z.infer<typeof accountSettingsSchema>;

/** The signed-in user's own view of their account. */
export const accountSchema = userProfileSchema.extend({
  email: z.string().nullable(),
  hasPhoneNumber: z.boolean(),
  ...accountSettingsSchema.shape,
});
export type Account = z.infer<typeof accountSchema>;

export const accountUpdateSchema = accountSettingsSchema
  .partial()
  .refine(hasAnyField, 'at least one field is required');
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;

/** `avatarId` and `coverId` are ids of photos that the user has uploaded; null removes the picture. */
export const profileUpdateSchema = z
  .object({ displayName: displayNameSchema, avatarId: idSchema.nullable(), coverId: idSchema.nullable() })
  .partial()
  .refine(hasAnyField, 'at least one field is required');
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

/** The account's password, or one of its addresses. */
export const credentialSchema = z.union(
  [z.object({ password: passwordSchema }), z.object({ address: addressSchema })],
  'needs a password or a valid address',
);
export type Credential = z.infer<typeof credentialSchema>;

/** The account's password, or a code that was sent to one of its addresses. */
export const identityProofSchema = z.union(
  [z.object({ password: passwordSchema }), z.object({ address: addressSchema, code: codeSchema })],
  `needs a password, or a valid address and a code of ${CODE_LENGTH} digits`,
);
export type IdentityProof = z.infer<typeof identityProofSchema>;

/** `code` was sent to `address`, which is the new one. */
export const addressChangeSchema = z.object({ address: addressSchema, code: codeSchema, password: passwordSchema });
export type AddressChange = z.infer<typeof addressChangeSchema>;

export const passwordChangeSchema = z.object({ proof: identityProofSchema, newPassword: newPasswordSchema });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const accountDeletionSchema = z.object({ proof: identityProofSchema });

/** The files that the user has uploaded and the server still holds. */
export const serverStorageUsageSchema = z.object({ fileCount: z.number(), sizeBytes: z.number() });
export type ServerStorageUsage = z.infer<typeof serverStorageUsageSchema>;

export const sessionGrantSchema = z.object({ token: z.string(), deviceId: z.string(), account: accountSchema });
export type SessionGrant = z.infer<typeof sessionGrantSchema>;

/** Which optional services the operator has configured. */
export const capabilitiesSchema = z.object({ sms: z.boolean(), translation: z.boolean() });
export type Capabilities = z.infer<typeof capabilitiesSchema>;
