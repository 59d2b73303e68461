import { randomInt } from 'node:crypto';

import { ApiError, CODE_LENGTH, CODE_LIFETIME_MS, isEmailAddress } from '@tern/protocol';

import { oneTimeCodes } from '../../database/schema/accounts';
import type { ServiceContext } from '../context';
import { logUnexpectedError } from '../logUnexpectedError';
import { computeHmac } from './digests';
import { getTranslate } from '../../i18n/getTranslate';

interface SendCodeInput {
  address: string;
  language: string;
  clientNetwork: string;
}

/** Never reads `users`, so neither the response nor its timing shows whether the address has an account. */
export async function sendCode(
  context: ServiceContext,
  { address, language, clientNetwork }: SendCodeInput,
): Promise<void> {
  const { config, database, clock, rateLimiter } = context;
  if (!isEmailAddress(address) && !context.smsSender) {
    throw new ApiError('phone_not_supported', 'address is a phone number, but no SMS gateway is configured');
  }
  const addressHmac = computeHmac(config, address);
  await rateLimiter.consumePoints('codesPerIp', clientNetwork);
  await rateLimiter.consumePoints('codeResends', addressHmac);
  await rateLimiter.consumePoints('codesPerAddress', addressHmac);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await deliverCode(context, address, code, language);
  } catch (error) {
    logUnexpectedError(context.logger, error, 'Code delivery failed');
    await rateLimiter.refundPoint('codeResends', addressHmac);
    await rateLimiter.refundPoint('codesPerAddress', addressHmac);
    throw new ApiError('code_delivery_failed', 'The mail server or SMS gateway did not accept the code');
  }

  // Only a delivered code is stored, so that a refunded request grants no further attempts.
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
}

async function deliverCode(
  { mailer, smsSender }: ServiceContext,
  address: string,
  code: string,
  language: string,
): Promise<void> {
  const t = getTranslate(language);
  const text = t('codeMessage', { code, minuteCount: String(CODE_LIFETIME_MS / 60_000) });
  if (isEmailAddress(address)) {
    await mailer.sendMail({ to: address, subject: t('codeSubject'), text });
  } else {
    await smsSender?.sendSms({ to: address, text });
  }
}
