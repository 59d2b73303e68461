import { createHmac } from 'node:crypto';

import type { IceConfiguration } from '@tern/protocol';

import type { ServiceContext } from '../context';

/** An ICE restart late in a long call allocates a new relay with the credential from joining. */
const TURN_CREDENTIAL_LIFETIME_SECONDS = 6 * 60 * 60;

/** The TURN credential follows coturn's `use-auth-secret` scheme. */
export function getIceConfiguration(
  { config, clock }: Pick<ServiceContext, 'config' | 'clock'>,
  userId: string,
): IceConfiguration {
  const { stunUrls, turnUrls, turnSecret, iceTransportPolicy } = config;
  const iceServers: IceConfiguration['iceServers'] = [];
  if (stunUrls.length > 0) {
    iceServers.push({ urls: stunUrls });
  }
  if (turnUrls.length > 0 && turnSecret) {
    const username = `${Math.floor(clock.now().getTime() / 1000) + TURN_CREDENTIAL_LIFETIME_SECONDS}:${userId}`;
    iceServers.push({
      urls: turnUrls,
      username,
      credential: createHmac('sha1', turnSecret).update(username).digest('base64'),
    });
  }
  return { iceServers, iceTransportPolicy };
}
