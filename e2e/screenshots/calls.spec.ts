import type { Page } from '@playwright/test';
import { GROUP_IDS } from '@tern/dev/server/seed/groupChats';
import { getLatestCall, joinCall, leaveCall, startCall } from '@tern/dev/server/testing/calls';
import { openDirectConversation } from '@tern/dev/server/testing/fixtures';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import type { Call } from '@tern/protocol';

import { captureScreen, expect, test as base } from './fixtures';
import { answerWithPortrait, enablePortraitCamera } from './portraitCameras';
import { getButton, getVisibleText, openChat } from '../support/actions';
import { expectFramesToRise, getRemoteVideos } from '../support/calls';

const test = base.extend<{ phone: Page }>({
  // Overriding a worker fixture gives this file its own server, so its calls appear in no other screenshot.
  people: [
    async ({ people }, provide) => {
      const userIds = [people.lucia.userId, people.sam.userId];
      await people.priya.callRoute(`PUT /groups/${GROUP_IDS.launchTeam}/owner`, { userId: people.maya.userId });
      await people.maya.callRoute(`POST /groups/${GROUP_IDS.launchTeam}/members`, { userIds });
      await provide(people);
    },
    { scope: 'worker' },
  ],
  phone: async ({ openPhone, people }, provide) => {
    const page = await openPhone(people.maya);
    await enablePortraitCamera(page, people.maya);
    await provide(page);
    for (const client of Object.values(people)) {
      for (const call of await client.callEvent('call:sync', { joinedCallId: null })) {
        await leaveCall(client, call.id);
      }
    }
  },
});

async function waitUntilRinging(callee: TestClient) {
  await expect.poll(() => getLatestCall(callee)).toMatchObject({ status: 'ringing' });
  return (await getLatestCall(callee)) as Call;
}

test('incoming call', async ({ phone: page, people: { lucia, maya } }) => {
  const call = await startCall(lucia, await openDirectConversation(lucia, maya), { media: 'video' });
  await expect(getButton(page, 'Accept')).toBeVisible();
  await captureScreen(page, 'call-incoming');

  await getButton(page, 'Accept').tap();
  await expect(getVisibleText(page, 'Connecting…')).toBeVisible();
  await captureScreen(page, 'call-connecting');

  await lucia.callEvent('call:leave', { callId: call.id, hasFailed: true });
  await expect(getButton(page, 'Call again')).toBeVisible();
  await captureScreen(page, 'call-ended');
});

test('video call', async ({ phone: page, people: { lucia } }) => {
  await openChat(page, 'Lucía Ortega');
  await getButton(page, 'Video call').tap();
  const call = await waitUntilRinging(lucia);
  await captureScreen(page, 'call-outgoing-video');

  await answerWithPortrait(page, lucia, call);
  await expectFramesToRise(getRemoteVideos(page));
  await captureScreen(page, 'call-video');

  await getButton(page, 'Minimise').tap();
  await getButton(page, 'Back').tap();
  await captureScreen(page, 'call-minimized-video');

  await getButton(page, 'Return to call').tap();
  await page.getByRole('switch', { name: 'Mute' }).tap();
  await page.getByRole('switch', { name: 'Camera' }).tap();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'Reconnecting…')).toBeVisible();
  await captureScreen(page, 'call-reconnecting');
});

test('voice call', async ({ phone: page, people: { omar } }) => {
  await openChat(page, 'Omar Haddad');
  await getButton(page, /^Missed voice call/).tap();
  await answerWithPortrait(page, omar, await waitUntilRinging(omar), { isMuted: true });
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'call-voice');

  await getButton(page, 'Minimise').tap();
  await captureScreen(page, 'call-minimized-voice');
});

test('group call', async ({ phone: page, people }) => {
  test.slow();
  const { chen, priya, omar, linh, aiko, tomas, lucia, sam } = people;
  await openChat(page, 'Launch team');
  await getButton(page, 'Video call').tap();
  for (const { account } of [chen, priya, omar, linh]) {
    await page.getByRole('checkbox', { name: account.displayName }).tap();
  }
  await captureScreen(page, 'call-group-picker');

  await getButton(page, 'Call').tap();
  const call = await waitUntilRinging(chen);
  await answerWithPortrait(page, chen, call);
  await expectFramesToRise(getRemoteVideos(page));
  await captureScreen(page, 'call-group-ringing');

  for (const client of [priya, omar, linh, aiko, tomas, lucia, sam]) {
    const isMuted = client === omar || client === tomas;
    await answerWithPortrait(page, client, call, {
      isSpeaking: client === priya,
      isMuted,
      isCameraOn: client !== tomas,
    });
  }
  await expectFramesToRise(getRemoteVideos(page).nth(6));
  await expect(page.getByRole('img', { name: /Priya Nair\s+Speaking/ })).toBeVisible();
  await captureScreen(page, 'call-group');
});

test('full group call', async ({ phone: page, people }) => {
  const { chen, priya, omar, linh, aiko, tomas, lucia, sam, jonas } = people;
  await openChat(page, 'Launch team');
  const call = await startCall(priya, GROUP_IDS.launchTeam, { media: 'video', callees: [chen] });
  await Promise.all([chen, omar, linh, aiko, tomas, lucia, sam, jonas].map((client) => joinCall(client, call.id)));

  await getButton(page, 'Join').tap();
  await expect(getVisibleText(page, 'This call is full.')).toBeVisible();
  await captureScreen(page, 'call-group-full');
});

test('call permission', async ({ phone: page }) => {
  await page.context().clearPermissions();
  await page.context().grantPermissions(['camera']);
  await openChat(page, 'Tomás Silva');
  await captureScreen(page, 'call-message');

  await getButton(page, 'Voice call').tap();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'call-permission-denied');
});
