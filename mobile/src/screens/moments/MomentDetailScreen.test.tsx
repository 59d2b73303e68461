import type { Moment } from '@tern/protocol';
import { fireEvent, screen } from '@testing-library/react-native';

import { createPhone } from '@/test/phoneFixture';
import { renderApp, renderSignedInApp } from '@/test/renderApp';

async function createPhoneWithMoment() {
  const phone = await createPhone();
  const { peer, router } = phone.server;
  const moment: Moment = {
    id: 'moment',
    author: peer,
    text: 'Anyone up for a swim?',
    photos: [],
    audience: null,
    createdAt: 0,
    isLiked: false,
    likeCount: 0,
    likers: [],
    commentCount: 0,
    comments: [],
  };
  router.get('/moments', (_request, response) => response.json({ moments: [moment], nextCursor: null }));
  router.get(`/moments/${moment.id}`, (_request, response) => response.json(moment));
  return phone;
}

async function openCommentField() {
  fireEvent.press(await screen.findByText('Moments'));
  fireEvent.press(await screen.findByLabelText('Comment'));
  return screen.findByLabelText('Add a comment');
}

it('restores an unsent comment after a restart', async () => {
  const phone = await createPhoneWithMoment();
  await renderSignedInApp(phone);
  fireEvent.changeText(await openCommentField(), 'Count me in');

  await screen.unmountAsync();
  await renderApp(phone);

  expect(await openCommentField()).toHaveDisplayValue('Count me in');
});
