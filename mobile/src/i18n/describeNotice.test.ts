import type { GroupNotice } from '@tern/protocol';

import { createI18n } from './createI18n';
import { describeNotice } from './describeNotice';

const { t } = createI18n();

it.each<[string, string, GroupNotice]>([
  ['You created the group', 'Maya', { type: 'created' }],
  ['Priya added Omar', 'Priya', { type: 'added', userIds: ['Omar'] }],
  ['Priya added Omar and Linh', 'Priya', { type: 'added', userIds: ['Omar', 'Linh'] }],
  ['You added A, B, C and 2 others', 'Maya', { type: 'added', userIds: ['A', 'B', 'C', 'D', 'E'] }],
  ['Priya added you', 'Priya', { type: 'added', userIds: ['A', 'B', 'C', 'Maya'] }],
  ['Priya removed you', 'Priya', { type: 'removed', userIds: ['Maya'] }],
  ['Omar is now the owner', 'Priya', { type: 'ownerChanged', userIds: ['Omar'] }],
  ['Priya renamed the group to “R&D {{actor}}”', 'Priya', { type: 'renamed', name: 'R&D {{actor}}' }],
  ['Priya removed the group’s name', 'Priya', { type: 'renamed', name: '' }],
  ['Priya left the group', 'Priya', { type: 'left' }],
  ['Priya dissolved the group', 'Priya', { type: 'dissolved' }],
])('writes "%s"', (expectedText, actorId, notice) => {
  expect(describeNotice(t, notice, { actorId, ownUserId: 'Maya', getName: (userId) => userId })).toBe(expectedText);
});
