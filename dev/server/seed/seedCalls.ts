import { DAY_MINUTES, type SeedContext } from './SeedContext';
import { joinCall, leaveCall, sendCallReport, startCall } from '../testing/calls';
import { openDirectConversation } from '../testing/fixtures';

async function seedFinishedCall({ clients: { maya, tomas }, server, setMinutesAgo }: SeedContext): Promise<void> {
  setMinutesAgo(2 * DAY_MINUTES);
  const call = await startCall(maya, await openDirectConversation(maya, tomas), { media: 'video' });
  await joinCall(tomas, call.id);
  // An unanswered ping would fail the call when the clock moves.
  await Promise.all([sendCallReport(maya, call.id), sendCallReport(tomas, call.id)]);
  server.clock.advanceSeconds(12 * 60 + 5);
  await leaveCall(maya, call.id);
}

async function seedMissedCall({ clients: { maya, omar }, setMinutesAgo }: SeedContext): Promise<void> {
  setMinutesAgo(DAY_MINUTES - 30);
  const { id, conversationId, messageSeq } = await startCall(omar, await openDirectConversation(omar, maya));
  await leaveCall(omar, id);
  await maya.callEvent('conversation:read', { conversationId, seq: messageSeq });
}

export async function seedCalls(seedContext: SeedContext): Promise<void> {
  await seedFinishedCall(seedContext);
  await seedMissedCall(seedContext);
}
