import type { Message } from '@tern/protocol';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPhone, type Phone } from '@/test/phoneFixture';
import { renderSignedInApp } from '@/test/renderApp';

const ACTION_LABELS = ['Reply', 'Copy', 'Forward', 'Edit', 'Recall', 'Delete for me'];

let phone: Phone;

beforeEach(async () => {
  phone = await createPhone();
});

async function openMenu(fields: Partial<Message>) {
  phone.server.storeMessage({ senderId: phone.server.grant.account.id, createdAt: Date.now(), ...fields });
  await renderSignedInApp(phone);
  fireEvent.press(await screen.findByText('Bob'));
  fireEvent(await screen.findByLabelText('Message options'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await screen.findByText('Delete for me');
}

it.each([
  ['a new text', {}, ACTION_LABELS],
  ['a forwarded text', { details: { isForwarded: true } }, ['Reply', 'Copy', 'Forward', 'Recall', 'Delete for me']],
  ['a recalled message', { body: undefined, recalledAt: Date.now() }, ['Delete for me']],
])('offers a screen reader the actions for %s', async (_description, fields, expectedLabels) => {
  await openMenu(fields);

  expect(ACTION_LABELS.filter((label) => screen.queryByText(label))).toEqual(expectedLabels);
});

it('offers Recall on a phone whose clock is 7 minutes ahead', async () => {
  phone.adapters.advanceSeconds(7 * 60);

  await openMenu({});

  expect(screen.getByText('Recall')).toBeOnTheScreen();
});

it('copies the text without markup', async () => {
  const copyText = jest.spyOn(phone.adapters, 'copyText');
  await openMenu({ kind: 'richtext', body: '**Box** 20*30*15\nuser_id_list' });

  fireEvent.press(screen.getByText('Copy'));

  expect(copyText).toHaveBeenCalledWith('Box 20*30*15\nuser_id_list');
});

describe('editing a message', () => {
  beforeEach(async () => {
    await openMenu({ body: 'at eight' });
    fireEvent.press(screen.getByText('Edit'));
    await screen.findByDisplayValue('at eight');
  });

  it('keeps the typed text when the edit fails', async () => {
    fireEvent.changeText(screen.getByLabelText('Message'), 'at nine');
    phone.setOnline(false);

    fireEvent.press(screen.getByLabelText('Save changes'));

    await screen.findByText(/No connection/);
    await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue('at nine'));
  });

  it('asks before Back discards a changed text', async () => {
    fireEvent.changeText(screen.getByLabelText('Message'), 'at nine');

    fireEvent.press(screen.getByLabelText('Back'));

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('closes the chat on Discard', async () => {
    fireEvent.changeText(screen.getByLabelText('Message'), 'at nine');
    fireEvent.press(screen.getByLabelText('Back'));

    fireEvent.press(await screen.findByText('Discard'));

    await waitFor(() => expect(screen.queryByLabelText('Message')).toBeNull());
  });

  it('closes the chat on Back while the text is unchanged', async () => {
    fireEvent.press(screen.getByLabelText('Back'));

    await waitFor(() => expect(screen.queryByLabelText('Message')).toBeNull());
  });
});
