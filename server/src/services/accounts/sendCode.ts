import { randomInt } from 'node:crypto';

import { ApiError, CODE_LENGTH, CODE_LIFETIME_MS, isEmailAddress } from '@tern/protocol';

import { oneTimeCodes } from '../../database/schema/accounts';
import type { ServiceContext } from '../context';
import { logUnexpectedError } from '../logUnexpectedError';
import { computeHmac } from './digests';

interface SendCodeInput {
  address: string;
  ipAddress: string;
}

/** Never reads `users`, so neither the response nor its timing shows whether the address has an account. */
export async function sendCode(context: ServiceContext, { address, ipAddress }: SendCodeInput): Promise<void> {
  const { config, database, clock, rateLimiter } = context;
  if (!isEmailAddress(address) && !context.smsSender) {
    throw new ApiError('phone_not_supported', 'address is a phone number, but no SMS gateway is configured');
  }
  const addressHmac = computeHmac(config, address);
  await rateLimiter.consumePoints('codesPerIp', ipAddress);
  await rateLimiter.consumePoints('codeResends', addressHmac);
  await rateLimiter.consumePoints('codesPerAddress', addressHmac);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const values = {
    addressHmac,
    codeHmac: computeHmac(config, address + code),
    attemptCount: 0,
    expiresAt: new Date(clock.now().getTime() + CODE_LIFETIME_MS),
  };
  await database
    .insert(oneTimeCodes)
    .values(values)
    .onConflictDoUpdate({ target: oneTimeCodes.addressHmac, set: values });

  try {
    await deliverCode(context, address, code);
  } catch (error) {
    logUnexpectedError(context.logger, error, 'Code delivery failed');
    await rateLimiter.refundPoint('codeResends', addressHmac);
    throw new ApiError('code_delivery_failed', 'The mail server or SMS gateway did not accept the code');
  }
}

async function deliverCode({ mailer, smsSender }: ServiceContext, address: string, code: string): Promise<void> {
  const text = `${code} is your Tern code. It works for ${CODE_LIFETIME_MS / 60_000} minutes. Never share it with anyone.`;
  if (isEmailAddress(address)) {
    await mailer.sendMail({ to: address, subject: 'Your Tern code', text });
  } else {
    await smsSender?.sendSms({ to: address, text });
  }
}
