import {
  applyTypedText,
  createComposerInput,
  deleteBackward,
  insertMention,
  parseComposerInput,
  serializeComposerInput,
} from './composerInput';

const USER_ID = '6f1c2a34-0b5d-4e6f-8a7b-9c0d1e2f3a4b';
const MENTION = `[@小明](tern://users/${USER_ID})`;
const inputWithMention = insertMention(
  createComposerInput('Hi @x'),
  { userId: USER_ID, name: '小明' },
  { start: 3, end: 5 },
);

it('shows a mention as a plain name', () => {
  expect(inputWithMention.text).toBe('Hi @小明 ');
});

it.each([
  ['Oh Hi @小明 ', `Oh Hi ${MENTION} `],
  ['Hi @小明 @小明华', `Hi ${MENTION} @小明华`],
  ['Hi @小 ', 'Hi @小 '],
])('serializes the typed text %j', (text, expectedBody) => {
  expect(serializeComposerInput(applyTypedText(inputWithMention, text))).toBe(expectedBody);
});

it('restores a body after parsing it for editing', () => {
  const body = `**Look** ${MENTION}, [plan](https://example.org) at https://example.org/a_b.`;

  expect(serializeComposerInput(parseComposerInput(body))).toBe(body);
});

it('deletes a whole emoji', () => {
  expect(deleteBackward(createComposerInput('a👨‍👩‍👧')).text).toBe('a');
});
