import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { noop, range, uniq } from 'es-toolkit';

import * as bubbleModule from '@/components/conversation/Bubble';
import { createPhone, signIn, type Phone } from '@/test/phoneFixture';
import { renderApp } from '@/test/renderApp';

const renderBubble = jest.spyOn(bubbleModule, 'Bubble');

let phone: Phone;

function listRenderedRows() {
  return uniq(renderBubble.mock.calls.map(([{ item }]) => item.message.body ?? item.message.kind));
}

beforeEach(async () => {
  phone = await createPhone();
  range(4).forEach(() => phone.server.storeMessage());
  phone.server.conversation.lastReadSeq = 4;
  await signIn(phone);
  await phone.sessionManager.closeSession();
  await Promise.all([new Promise((resolve) => phone.server.io.once('connection', resolve)), renderApp(phone)]);
  fireEvent.press(await screen.findByText('Bob'));
  await waitFor(() => expect(screen.getAllByTestId('message')).toHaveLength(4));
  renderBubble.mockClear();
});

it('re-renders no row for a keystroke', async () => {
  fireEvent.changeText(screen.getByLabelText('Message'), 'h');

  await screen.findByRole('button', { name: 'Send' });
  expect(listRenderedRows()).toEqual([]);
});

it('re-renders no row for a typing event', async () => {
  const { conversation, io, peer } = phone.server;

  io.emit('conversation:typing', { conversationId: conversation.id, userId: peer.id });

  await screen.findAllByText(/typing/i);
  expect(listRenderedRows()).toEqual([]);
});

it('renders only a new message and the row before it', async () => {
  phone.server.deliverMessage();

  await waitFor(() => expect(screen.getAllByTestId('message')).toHaveLength(5));
  expect(listRenderedRows().sort()).toEqual(['Message 4', 'Message 5']);
});

it('re-renders no row for the progress of an upload', async () => {
  const { files } = phone.adapters;
  const uploadRequest = new Promise<(offset: number) => void>((resolve) => {
    phone.server.router.post('/uploads', (_request, response) => resolve((offset) => response.json({ offset })));
  });
  phone.server.router.patch('/uploads/:id', noop);
  files.pickedDocuments.push(files.createLocalFile('0123456789'));
  fireEvent.press(screen.getByRole('button', { name: 'Attach' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Document' }));
  const reportOffset = await uploadRequest;
  await screen.findByText('0 B of 10 B');
  renderBubble.mockClear();

  await act(async () => reportOffset(5));

  await screen.findByText('5 B of 10 B');
  expect(listRenderedRows()).toEqual([]);
});
