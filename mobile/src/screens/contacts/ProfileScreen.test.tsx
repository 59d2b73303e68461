import { formatProfileLink } from '@tern/protocol';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPhone } from '@/test/phoneFixture';
import { renderSignedInApp } from '@/test/renderApp';

async function createPhoneWithProfile() {
  const phone = await createPhone();
  const { peer, router } = phone.server;
  router.get(`/users/${peer.id}`, (_request, response) => response.json(peer));
  return { phone, link: formatProfileLink(peer.id) };
}

it('opens from the link that launched the app', async () => {
  const { phone, link } = await createPhoneWithProfile();
  phone.adapters.links.getInitialUrl = async () => link;

  await renderSignedInApp(phone);

  expect(await screen.findByRole('button', { name: 'Send request' })).toBeOnTheScreen();
});

it('opens from a link while the app is running', async () => {
  const { phone, link } = await createPhoneWithProfile();
  await renderSignedInApp(phone);
  await screen.findByText('Contacts');

  phone.adapters.receiveUrl(link);

  expect(await screen.findByRole('button', { name: 'Send request' })).toBeOnTheScreen();
});

it('repeats the name in a header once the cover has scrolled away', async () => {
  const { phone, link } = await createPhoneWithProfile();
  phone.adapters.links.getInitialUrl = async () => link;
  await renderSignedInApp(phone);

  fireEvent.scroll(await screen.findByText('Send request'), { nativeEvent: { contentOffset: { y: 200 } } });

  await waitFor(() => expect(screen.getAllByRole('heading', { name: phone.server.peer.displayName })).toHaveLength(2));
});
