import { waitFor } from '@testing-library/react-native';

import { createPhone, getSession, restartApp, signIn, waitUntilSynced, type Phone } from '@/test/phoneFixture';

import { updateOutboxEntries } from './outboxEntries';

let phone: Phone;

beforeEach(async () => {
  phone = await createPhone();
  await signIn(phone);
});

function sendText(body: string) {
  return getSession(phone).outbox.sendMessage(phone.server.conversation.id, { kind: 'text', body });
}

function getStatuses() {
  return getSession(phone)
    .chatStore.getState()
    .outbox.map((entry) => entry.status);
}

async function reconnectPhone() {
  phone.setOnline(true);
  await waitUntilSynced(phone);
}

function getStoredBodies() {
  return phone.server.messages.map((message) => message.body);
}

it('clears an acknowledged message from the outbox', async () => {
  await sendText('hello');
  await waitUntilSynced(phone);

  await restartApp(phone);

  expect(getStatuses()).toEqual([]);
});

describe('offline', () => {
  beforeEach(() => phone.setOnline(false));

  it.each([
    [14, 'sending'],
    [15, 'failed'],
  ])('shows a message after %i seconds as %s', async (seconds, expectedStatus) => {
    await sendText('hello');

    phone.adapters.advanceSeconds(seconds);

    expect(getStatuses()).toEqual([expectedStatus]);
  });

  it('fails a message after 15 seconds although the clock was set back', async () => {
    await sendText('hello');
    const { now } = phone.adapters.clock;
    jest.spyOn(phone.adapters.clock, 'now').mockImplementation(() => now() - 3_600_000);
    await restartApp(phone);

    phone.adapters.advanceSeconds(15);

    expect(getStatuses()).toEqual(['failed']);
  });

  it('clears an acknowledged entry that an earlier run left behind', async () => {
    await sendText('hello');
    updateOutboxEntries(getSession(phone), () => true, { status: 'sent' });
    await restartApp(phone);

    await reconnectPhone();

    expect(getStatuses()).toEqual([]);
  });

  it('keeps a sending message over a restart', async () => {
    await sendText('hello');

    await restartApp(phone);

    expect(getStatuses()).toEqual(['sending']);
  });

  it('sends by itself when the connection returns in time', async () => {
    await sendText('hello');
    phone.adapters.advanceSeconds(14);

    await reconnectPhone();

    expect(getStoredBodies()).toEqual(['hello']);
  });

  it('does not send a failed message without a retry', async () => {
    await sendText('hello');
    phone.adapters.advanceSeconds(15);

    await reconnectPhone();

    expect(getStoredBodies()).toEqual([]);
  });

  it('retries failed messages in order', async () => {
    await Promise.all(['one', 'two', 'three'].map(sendText));
    phone.adapters.advanceSeconds(15);
    await restartApp(phone);

    getSession(phone).outbox.retryFailedMessages();
    await reconnectPhone();

    expect(getStoredBodies()).toEqual(['one', 'two', 'three']);
  });

  it('never sends a cancelled message', async () => {
    await getSession(phone).outbox.cancelMessage(await sendText('hello'));

    await reconnectPhone();

    expect(phone.server.receivedSends).toEqual([]);
  });
});

describe('with a lost ack', () => {
  beforeEach(async () => {
    phone.server.isAcknowledging = false;
    await sendText('one');
    await waitFor(() => expect(getStoredBodies()).toEqual(['one']));
  });

  it('holds back the next message', async () => {
    await sendText('two');

    await getSession(phone).connection.sendEvent('presence:update', { isOnline: true });

    expect(getStoredBodies()).toEqual(['one']);
  });

  it('sends the same id again after a reconnect', async () => {
    phone.server.isAcknowledging = true;

    await reconnectPhone();

    const [firstSend] = phone.server.receivedSends;
    expect(phone.server.receivedSends).toEqual([firstSend, firstSend]);
  });

  it('clears a failed message when its echo arrives', async () => {
    phone.adapters.advanceSeconds(15);

    phone.server.io.emit('messages:changed', phone.server.messages);

    await waitFor(() => expect(getStatuses()).toEqual([]));
  });
});

describe('with an ack whose catch-up fails', () => {
  let isCatchUpFailing: boolean;

  beforeEach(async () => {
    isCatchUpFailing = true;
    phone.server.router.post('/conversations/:id/catch-up', (_request, response, next) =>
      isCatchUpFailing ? response.sendStatus(502) : next(),
    );
    phone.server.storeMessage({ body: 'missed' });
    await sendText('hello');
    await waitUntilSynced(phone);
  });

  it('keeps showing the message as sent', () => {
    phone.adapters.advanceSeconds(15);

    expect(getStatuses()).toEqual(['sent']);
  });

  it('does not send it again after a restart', async () => {
    await restartApp(phone);
    await waitUntilSynced(phone);

    expect(phone.server.receivedSends).toHaveLength(1);
  });

  it('clears it once a retried catch-up succeeds', async () => {
    isCatchUpFailing = false;

    phone.adapters.advanceSeconds(10);

    await waitFor(() => expect(getStatuses()).toEqual([]));
  });
});
