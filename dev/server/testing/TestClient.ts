import { randomUUID } from 'node:crypto';

import {
  MAX_PENDING_EVENT_COUNT,
  type Account,
  type Acknowledgement,
  type CatchUpResponse,
  type ClientEventName,
  type ClientEvents,
  type Conversation,
  type ConversationList,
  type Message,
  type SendAck,
  type ServerEventName,
  type ServerEvents,
  type SessionGrant,
  type SyncVersions,
} from '@tern/protocol';
import { chunk, range } from 'es-toolkit';
import { io, type Socket } from 'socket.io-client';

import { requireSuccess, sendRequest, type TestResponse } from './sendRequest';

/** One signed-in device that speaks the protocol directly, and records the events that it receives. */
export class TestClient {
  readonly account: Account;
  readonly userId: string;
  readonly socket: Socket;
  private readonly receivedEvents: { name: string; payload: unknown }[] = [];

  constructor(
    readonly serverUrl: string,
    readonly address: string,
    readonly grant: SessionGrant,
  ) {
    this.account = grant.account;
    this.userId = grant.account.id;
    this.socket = io(serverUrl, {
      auth: { token: grant.token },
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      reconnection: false,
    });
    this.socket.onAny((name: string, payload: unknown) => this.receivedEvents.push({ name, payload }));
  }

  connectSocket(): Promise<this> {
    return new Promise((resolve, reject) => {
      this.socket
        .once('connect', () => resolve(this))
        .once('connect_error', reject)
        .connect();
    });
  }

  /** Resolves with any status. */
  sendRequest<Body = unknown>(route: string, body?: unknown): Promise<TestResponse<Body>> {
    return sendRequest(this.serverUrl, route, { token: this.grant.token, body });
  }

  /** Resolves with the response's body, and rejects on an error status. */
  async callRoute<Body = unknown>(route: string, body?: unknown): Promise<Body> {
    return requireSuccess(await this.sendRequest<Body>(route, body));
  }

  sendEvent<Name extends ClientEventName>(
    name: Name,
    payload: unknown,
  ): Promise<Acknowledgement<ClientEvents[Name]['result']>> {
    return this.socket.emitWithAck(name, payload) as Promise<Acknowledgement<ClientEvents[Name]['result']>>;
  }

  /** Resolves with the acknowledgement's result, and rejects on an error. */
  async callEvent<Name extends ClientEventName>(name: Name, payload: unknown): Promise<ClientEvents[Name]['result']> {
    const ack = await this.sendEvent(name, payload);
    if ('error' in ack) {
      throw new Error(`${name} failed: ${JSON.stringify(ack.error)}`);
    }
    return ack.data;
  }

  /** Returns the payloads of every `name` event published so far. A round trip first flushes those in transit. */
  async getEvents<Name extends ServerEventName>(name: Name): Promise<Parameters<ServerEvents[Name]>[0][]> {
    await this.sendEvent('conversation:typing', null);
    return this.receivedEvents
      .filter((event) => event.name === name)
      .map((event) => event.payload as Parameters<ServerEvents[Name]>[0]);
  }

  sendContent(conversationId: string, content: unknown, id: string = randomUUID()): Promise<Acknowledgement<SendAck>> {
    return this.sendEvent('message:send', { id, conversationId, content });
  }

  /** Rejects unless the message is stored and visible. */
  async sendMessage(conversationId: string, content: unknown, id?: string): Promise<Message> {
    const ack = await this.sendContent(conversationId, content, id);
    if ('error' in ack || !ack.data.message) {
      throw new Error(`message:send returned no message: ${JSON.stringify(ack)}`);
    }
    return ack.data.message;
  }

  sendText(conversationId: string, body: string, id?: string): Promise<Message> {
    return this.sendMessage(conversationId, { kind: 'text', body }, id);
  }

  /** Sends "Message 1" to "Message <count>", in order. */
  async sendNumberedTexts(conversationId: string, count: number): Promise<Message[]> {
    const bodies = range(count).map((index) => `Message ${index + 1}`);
    const messages: Message[] = [];
    for (const concurrentBodies of chunk(bodies, MAX_PENDING_EVENT_COUNT)) {
      messages.push(...(await Promise.all(concurrentBodies.map((body) => this.sendText(conversationId, body)))));
    }
    return messages;
  }

  catchUp(conversationId: string, versions: SyncVersions | null = null): Promise<CatchUpResponse> {
    return this.callRoute(`POST /conversations/${conversationId}/catch-up`, { versions });
  }

  async getConversation(conversationId: string): Promise<Conversation> {
    return (await this.catchUp(conversationId)).conversation;
  }

  async listConversations(): Promise<Conversation[]> {
    return (await this.callRoute<ConversationList>('GET /conversations')).conversations;
  }
}
