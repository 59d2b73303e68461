import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import {
  catchUpRequestSchema,
  HISTORY_PAGE_SIZE,
  historyQuerySchema,
  INITIAL_MESSAGE_COUNT,
  readPositionSchema,
  sendRequestSchema,
  type Conversation,
  type HistoryPage,
  type Message,
  type SendRequest,
  type SessionGrant,
} from '@tern/protocol';
import express, { Router, type Express } from 'express';
import { Server, type Socket } from 'socket.io';

import { buildAccount, buildConversation, buildMessage, buildProfile } from './exampleData';

type Acknowledge = (acknowledgement: unknown) => void;

function takeLastPage(messages: Message[], pageSize: number): HistoryPage {
  return { messages: messages.slice(-pageSize), hasOlderMessages: messages.length > pageSize };
}

/** A chat server for the app's tests: one account and one conversation. It assigns seqs and ignores duplicate ids. */
export class InMemoryChatServer {
  readonly grant: SessionGrant = { token: 'token', deviceId: 'device', account: buildAccount() };
  readonly peer = buildProfile();
  /** The counters and the last message are derived from `messages`. */
  readonly conversation = buildConversation({ peer: this.peer });
  readonly messages: Message[] = [];
  readonly receivedSends: SendRequest[] = [];
  /** Routes that a test adds take precedence over the built-in ones. */
  readonly router = Router();
  private readonly httpServer = createServer(this.createApp());
  readonly io = new Server(this.httpServer);
  url = '';
  isAcknowledging = true;

  async start(): Promise<this> {
    this.io.on('connection', (socket) => this.registerHandlers(socket));
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
    return this;
  }

  async close(): Promise<void> {
    this.httpServer.closeAllConnections();
    await this.io.close();
  }

  /** Stores a message, from the peer unless `fields` say otherwise, without telling the app. */
  storeMessage(fields: Partial<Message> = {}): Message {
    const message = buildMessage({
      conversationId: this.conversation.id,
      senderId: this.peer.id,
      seq: this.messages.length + 1,
      ...fields,
    });
    this.messages.push(message);
    if (message.senderId === this.grant.account.id) {
      this.conversation.lastReadSeq = message.seq;
    } else {
      this.conversation.peerReadSeq = message.seq;
    }
    return message;
  }

  deliverMessage(fields: Partial<Message> = {}): Message {
    const message = this.storeMessage(fields);
    this.io.emit('messages:changed', [message]);
    return message;
  }

  private getConversation(): Conversation {
    const lastSeq = this.messages.length;
    const unreadCount = lastSeq - this.conversation.lastReadSeq;
    return {
      ...this.conversation,
      lastSeq,
      changeVersion: lastSeq,
      unreadCount,
      lastMessage: this.messages.at(-1) ?? null,
    };
  }

  private createApp(): Express {
    const app = express();
    app.use((_request, response, next) => {
      // A kept-alive connection that a test has cut would fail the next request.
      response.set('Connection', 'close');
      next();
    });
    app.use(express.json(), this.router);
    app.get('/capabilities', (_request, response) => response.json({ sms: true, translation: true }));
    app.post('/auth/codes', (_request, response) => response.sendStatus(204));
    app.post('/auth/*method', (_request, response) => response.json(this.grant));
    app.delete('/session', (_request, response) => response.sendStatus(204));
    app.get(['/categories', '/blocks', '/devices', '/device-transfers'], (_request, response) => response.json([]));
    app.post('/users/profiles', (_request, response) => response.json([this.grant.account, this.peer]));
    app.get('/moments/status', (_request, response) => response.json({ newestUnreadAt: null, unreadActivityCount: 0 }));
    app.get('/account', (_request, response) => response.json(this.grant.account));
    app.get(['/contacts', '/friend-requests', '/presence'], (_request, response) => response.json([]));
    app.get('/conversations', (_request, response) =>
      response.json({ conversations: [this.getConversation()], serverTime: Date.now() }),
    );
    app.get('/conversations/:id/messages', (request, response) => {
      const { beforeSeq } = historyQuerySchema.parse(request.query);
      response.json(takeLastPage(this.messages.slice(0, beforeSeq - 1), HISTORY_PAGE_SIZE));
    });
    app.post('/conversations/:id/catch-up', (request, response) => {
      const { versions } = catchUpRequestSchema.parse(request.body);
      const changes = versions
        ? { type: 'changes', messages: this.messages.slice(versions.changeVersion) }
        : { type: 'reset', ...takeLastPage(this.messages, INITIAL_MESSAGE_COUNT) };
      response.json({ ...changes, conversation: this.getConversation() });
    });
    return app;
  }

  private registerHandlers(socket: Socket): void {
    socket.on('message:send', (payload: unknown, acknowledge: Acknowledge) => {
      const request = sendRequestSchema.parse(payload);
      const { id, content } = request;
      this.receivedSends.push(request);
      const message =
        this.messages.find((stored) => stored.id === id) ??
        this.storeMessage({ ...content, id, senderId: this.grant.account.id });
      if (this.isAcknowledging) {
        acknowledge({ data: { id, message } });
      }
    });
    socket.on('conversation:read', (payload: unknown, acknowledge: Acknowledge) => {
      this.conversation.lastReadSeq = Math.max(this.conversation.lastReadSeq, readPositionSchema.parse(payload).seq);
      this.io.emit('conversation:changed', { conversationId: this.conversation.id });
      acknowledge({ data: null });
    });
    socket.on('call:sync', (_payload: unknown, acknowledge: Acknowledge) => acknowledge({ data: [] }));
    for (const eventName of ['presence:update', 'conversation:typing']) {
      socket.on(eventName, (_payload: unknown, acknowledge: Acknowledge) => acknowledge({ data: null }));
    }
  }
}
