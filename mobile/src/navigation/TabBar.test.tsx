import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createPhone } from '@/test/phoneFixture';
import { renderSignedInApp } from '@/test/renderApp';

it.each(['Chats', 'Contacts', 'Moments', 'Me'])(
  'scrolls %s to the top on a press of its selected tab',
  async (label) => {
    const phone = await createPhone();
    const { peer, router } = phone.server;
    router.get('/contacts', (_request, response) => response.json([{ user: peer, nickname: null, categoryId: null }]));
    router.get('/moments', (_request, response) => response.json({ moments: [], nextCursor: null }));
    await renderSignedInApp(phone);
    const tab = await screen.findByRole('tab', { name: label });
    await userEvent.press(tab);
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await userEvent.press(tab);

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })));
  },
);
