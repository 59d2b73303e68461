import type { Call, CallMedia, CallRecord } from '@tern/protocol';
import { sweepCalls } from '@tern/server/services/calls/sweepCalls';

import type { TestServer } from '../startTestServer';
import { createDirectConversation } from './fixtures';
import type { TestClient } from './TestClient';

export interface DirectCall {
  caller: TestClient;
  callee: TestClient;
  conversationId: string;
  callId: string;
}

export async function startCall(
  caller: TestClient,
  conversationId: string,
  { media = 'voice', callees = [] }: { media?: CallMedia; callees?: TestClient[] } = {},
): Promise<Call> {
  const calleeIds = callees.map((callee) => callee.userId);
  return (await caller.callEvent('call:start', { conversationId, media, calleeIds })).call;
}

export async function joinCall(client: TestClient, callId: string, media: CallMedia = 'voice'): Promise<Call> {
  return (await client.callEvent('call:join', { callId, media })).call;
}

export async function leaveCall(client: TestClient, callId: string): Promise<void> {
  await client.callEvent('call:leave', { callId });
}

export async function sendCallReport(client: TestClient, callId: string, fields: object = {}): Promise<void> {
  await client.callEvent('call:report', { callId, isMuted: false, isCameraOn: false, isConnected: true, ...fields });
}

/** Alice calls Bob. */
export async function createRingingCall(server: TestServer): Promise<DirectCall> {
  const { sender: caller, recipient: callee, conversationId } = await createDirectConversation(server);
  return { caller, callee, conversationId, callId: (await startCall(caller, conversationId)).id };
}

export async function createActiveCall(server: TestServer): Promise<DirectCall> {
  const directCall = await createRingingCall(server);
  await joinCall(directCall.callee, directCall.callId);
  return directCall;
}

/** The last snapshot that `client` was sent. */
export async function getLatestCall(client: TestClient): Promise<Call | undefined> {
  return (await client.getEvents('call:changed')).at(-1);
}

export async function listCallRecords(client: TestClient, conversationId: string): Promise<CallRecord[]> {
  return (await client.catchUp(conversationId)).messages.flatMap((message) => message.details?.call ?? []);
}

/** Moves the server's clock and applies the call timeouts that fall due. */
export async function advanceCallClock(server: TestServer, seconds: number): Promise<void> {
  server.clock.advanceSeconds(seconds);
  await sweepCalls(server.context);
  // The server's own sweep may have taken the same work.
  await server.context.backgroundTasks.waitUntilIdle();
}
