import { createGroupConversation } from '@tern/dev/server/testing/groups';

import { getButton, getVisibleText, openChat } from './support/actions';
import { expect, test } from './support/callFixtures';
import {
  acceptCall,
  callBob,
  countLiveTracks,
  enableCalls,
  expectFramesToRise,
  getRemoteVideos,
  listReports,
} from './support/calls';

test('a voice call carries audio both ways', async ({ phones: { callerPage, calleePage } }) => {
  await callBob(callerPage, 'Voice call');

  await acceptCall(calleePage);

  for (const page of [callerPage, calleePage]) {
    await expect
      .poll(async () => (await listReports<RTCInboundRtpStreamStats>(page, 'inbound-rtp'))[0]?.totalAudioEnergy ?? 0)
      .toBeGreaterThan(0.0001);
  }
});

test('a declined call releases the caller’s camera', async ({ phones: { callerPage, calleePage } }) => {
  await callBob(callerPage, 'Video call');
  await expect.poll(() => countLiveTracks(callerPage)).toBe(2);

  await getButton(calleePage, 'Decline').tap();

  await expect(getVisibleText(callerPage, 'Call declined')).toBeVisible();
  expect(await countLiveTracks(callerPage)).toBe(0);
});

test('a call does not start without the camera permission', async ({ phones: { callerPage, recipient } }) => {
  await callerPage.context().clearPermissions();
  await callerPage.context().grantPermissions(['microphone']);

  await callBob(callerPage, 'Video call');

  await expect(callerPage.getByRole('alertdialog', { name: 'Allow access to the camera' })).toBeVisible();
  expect(await recipient.getEvents('call:changed')).toEqual([]);
});

test(
  'a call restarts ICE after a change of network',
  { tag: '@extended' },
  async ({ phones: { callerPage, calleePage } }) => {
    async function getIceUsername() {
      return (await listReports<RTCTransportStats>(calleePage, 'transport'))[0]?.iceLocalUsernameFragment;
    }
    await callBob(callerPage, 'Video call');
    await acceptCall(calleePage);
    const firstUsername = await getIceUsername();

    await calleePage.context().setOffline(true);
    await expect(getVisibleText(calleePage, 'Reconnecting…')).toBeVisible();
    await calleePage.context().setOffline(false);

    await expect.poll(getIceUsername).not.toBe(firstUsername);
    await expect(calleePage.getByRole('timer')).toBeVisible();
    await expectFramesToRise(getRemoteVideos(calleePage));
  },
);

test('each of three in a group call receives the video of both others', async ({ server, openPhone }) => {
  const { owner, firstMember, secondMember } = await createGroupConversation(server);
  const [callerPage, calleePage, joinerPage] = await Promise.all([
    openPhone(owner).then(enableCalls),
    openPhone(firstMember).then(enableCalls),
    openPhone(secondMember).then(enableCalls),
  ]);
  await Promise.all([openChat(callerPage, 'Hikers'), openChat(joinerPage, 'Hikers')]);

  await getButton(callerPage, 'Video call').tap();
  await callerPage.getByRole('checkbox', { name: 'Bob' }).tap();
  await getButton(callerPage, 'Call').tap();
  await getButton(joinerPage, 'Join').tap();
  await acceptCall(calleePage);

  for (const page of [callerPage, calleePage, joinerPage]) {
    await expectFramesToRise(getRemoteVideos(page).nth(0));
    await expectFramesToRise(getRemoteVideos(page).nth(1));
  }
});
