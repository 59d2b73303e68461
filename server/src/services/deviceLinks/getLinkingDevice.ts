import type { DeviceDescription } from '@tern/protocol';

import { deviceLinks } from '../../database/schema/deviceLinks';
import type { ServiceContext } from '../context';
import { createLinkExpiredError, matchPendingLink } from './deviceLinkStatus';

/** Returns the device that shows `code`, as it described itself. */
export async function getLinkingDevice({ database, clock }: ServiceContext, code: string): Promise<DeviceDescription> {
  const [link] = await database.select().from(deviceLinks).where(matchPendingLink(code, clock.now()));
  if (!link) {
    throw createLinkExpiredError();
  }
  return link.device;
}
