import { createSamplePdf } from './createSampleFiles';
import { drawLandscape } from './drawLandscape';
import { DAY_MINUTES, HOUR_MINUTES, type SeedContext } from './SeedContext';
import { sendAttachment, uploadAttachment, type TestFile } from '../testing/attachments';
import { openSavedMessages, queueTransfer, startTransfer, TEST_TABLET, updateTransfer } from '../testing/devices';
import { addDevice } from '../testing/fixtures';
import type { TestClient } from '../testing/TestClient';

const BUDGET_CSV = 'Item,Cost\nVenue,1200\nTravel,860\nCatering,540\nPrinting,130\n';

async function deliverFile(source: TestClient, target: TestClient, file: TestFile): Promise<void> {
  const { transferId } = await queueTransfer(source, target.grant.deviceId, file);
  await updateTransfer(target, transferId, { status: 'delivered' });
}

async function seedSavedMessages({ clients: { maya }, setMinutesAgo }: SeedContext): Promise<void> {
  setMinutesAgo(4 * DAY_MINUTES);
  const conversationId = await openSavedMessages(maya);
  await maya.sendText(conversationId, 'Pack: passport, charger, walking boots, a present for Lucía');
  const boardingPass = createSamplePdf('Boarding pass', ['Maya Lindqvist', 'Stockholm to Granada', 'Seat 14A']);
  await sendAttachment(maya, conversationId, await uploadAttachment(maya, boardingPass));
}

/** Gives Maya two more devices, transfers in each status but `uploading`, and Saved messages. */
export async function seedDevices(seedContext: SeedContext): Promise<void> {
  const { clients, setMinutesAgo } = seedContext;
  const phone = clients.maya;
  await seedSavedMessages(seedContext);

  const tablet = await addDevice(phone, TEST_TABLET);
  const video = { fileName: 'Demo.mov', mimeType: 'video/quicktime', sizeBytes: 200_000_000 };
  const { transferId } = await startTransfer(phone, tablet.grant.deviceId, video);
  await updateTransfer(phone, transferId, {
    status: 'failed',
    failureReason: 'upload_failed',
    failedAtBytes: 82_000_000,
  });

  setMinutesAgo(3 * DAY_MINUTES);
  const workPhone = await addDevice(phone, { name: 'Work Pixel', platform: 'android' });
  await deliverFile(workPhone, phone, {
    fileName: 'Budget.csv',
    mimeType: 'text/csv',
    content: Buffer.from(BUDGET_CSV),
  });

  setMinutesAgo(2 * DAY_MINUTES);
  const photo = await drawLandscape('sunset');
  await deliverFile(phone, tablet, { kind: 'photo', fileName: 'IMG_2041.jpg', mimeType: 'image/jpeg', content: photo });

  setMinutesAgo(DAY_MINUTES);
  const brandGuide = createSamplePdf('Brand guide', ['Logo and clear space', 'Colours', 'Typography']);
  await queueTransfer(phone, workPhone.grant.deviceId, brandGuide);

  setMinutesAgo(2 * HOUR_MINUTES);
  await tablet.sendEvent('presence:update', { isOnline: true });
  await tablet.sendEvent('presence:update', { isOnline: false });
  tablet.socket.disconnect();
  workPhone.socket.disconnect();
}
