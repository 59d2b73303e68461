import { createHmac, hash } from 'node:crypto';

import type { Config } from '../../config';

export function computeSha256(value: string): string {
  return hash('sha256', value);
}

/** For values with few possibilities, such as codes and phone numbers, which a plain digest would not hide. */
export function computeHmac(config: Pick<Config, 'secretKey'>, value: string): string {
  return createHmac('sha256', config.secretKey).update(value).digest('hex');
}

export function computePhoneHmac(config: Config, phoneNumber: string): string {
  return computeHmac(config, computeSha256(phoneNumber));
}
