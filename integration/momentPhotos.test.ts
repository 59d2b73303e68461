import { uploadPhoto } from '@tern/dev/server/testing/attachments';
import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import { postMoment } from '@tern/dev/server/testing/moments';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { expect, it } from 'vitest';

import { fetchMomentPage } from '@/services/api/moments';
import { getMomentListKey } from '@/services/moments/momentCache';

import { startDevice, type SimulatedDevice } from './support/SimulatedDevice';

const server = await startSuiteServer();

function fetchList({ session }: SimulatedDevice, authorId?: string) {
  return session.queryClient.fetchInfiniteQuery({
    queryKey: getMomentListKey(authorId),
    queryFn: () => fetchMomentPage(session.http, authorId, null),
    initialPageParam: null,
    staleTime: 0,
  });
}

/** A friend's phone has the post in its feed and in the author's timeline, and has downloaded its photo. */
async function createViewedMoment() {
  const { sender: author, recipient: viewer } = await createDirectConversation(server);
  const photo = await uploadPhoto(author);
  const momentId = await postMoment(author, { photoIds: [photo.id] });
  const device = await startDevice(viewer);
  await fetchList(device);
  await fetchList(device, author.userId);
  await device.session.transfers.downloadAttachment(photo);
  return { author, viewer, device, momentId };
}

it('deletes the photo of a deleted post', async () => {
  const { author, device, momentId } = await createViewedMoment();

  await author.callRoute(`DELETE /moments/${momentId}`);

  await expect.poll(device.adapters.files.listNames).toEqual([]);
});

it('deletes the photo of a post that was hidden while the phone was offline', async () => {
  const { author, viewer, device } = await createViewedMoment();
  device.setOnline(false);
  await author.callRoute(`PUT /blocks/${viewer.userId}`);
  device.setOnline(true);
  await device.waitUntilSynced();

  await fetchList(device);

  await expect.poll(device.adapters.files.listNames).toEqual([]);
});

it('keeps the photo of a visible post over a restart', async () => {
  const { device } = await createViewedMoment();

  await device.restartApp();
  await device.waitUntilSynced();

  expect(device.adapters.files.listNames()).toHaveLength(1);
});
