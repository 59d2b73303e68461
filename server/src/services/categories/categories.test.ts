import { createCategory } from '@tern/dev/server/testing/contacts';
import { addDevice, createUser } from '@tern/dev/server/testing/fixtures';
import { createFriend } from '@tern/dev/server/testing/groups';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { CATEGORY_MAX_COUNT } from '@tern/protocol';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

const server = await startSuiteServer();

async function createWorkCategory() {
  const owner = await createUser(server);
  const member = await createFriend(server, owner, 'Bob');
  return { owner, member, category: await createCategory(owner, 'Work', [member]) };
}

it('lists a new category last', async () => {
  const { owner } = await createWorkCategory();

  await createCategory(owner, 'Family');

  expect(await owner.callRoute('GET /categories')).toMatchObject([{ name: 'Work' }, { name: 'Family' }]);
});

it.each([
  { name: '👍🏽'.repeat(20), expectedStatus: 201 },
  { name: 'x'.repeat(21), expectedStatus: 400 },
  { name: ' \u202E\0 ', expectedStatus: 400 },
  { name: ' WORK ', expectedStatus: 409 },
])('answers the name $name with $expectedStatus', async ({ name, expectedStatus }) => {
  const { owner } = await createWorkCategory();

  expect(await owner.sendRequest('POST /categories', { name })).toMatchObject({ status: expectedStatus });
});

it('enforces the category limit under concurrent requests', async () => {
  const owner = await createUser(server);

  await Promise.all(
    range(CATEGORY_MAX_COUNT + 5).map((index) => owner.sendRequest('POST /categories', { name: `Team ${index}` })),
  );

  expect(await owner.callRoute('GET /categories')).toHaveLength(CATEGORY_MAX_COUNT);
});

it('renames a category to its own name in another case', async () => {
  const { owner, category } = await createWorkCategory();

  await owner.callRoute(`PATCH /categories/${category.id}`, { name: 'WORK' });

  expect(await owner.callRoute('GET /categories')).toEqual([{ id: category.id, name: 'WORK' }]);
});

it('puts a category that a new order omits last', async () => {
  const { owner, category: work } = await createWorkCategory();
  const family = await createCategory(owner, 'Family');
  const gym = await createCategory(owner, 'Gym');

  await owner.callRoute('PUT /categories/order', { categoryIds: [gym.id, work.id] });

  expect(await owner.callRoute('GET /categories')).toEqual([gym, work, family]);
});

it('moves an assigned contact out of their previous category', async () => {
  const { owner, member } = await createWorkCategory();

  const family = await createCategory(owner, 'Family', [member]);

  expect(await owner.callRoute('GET /contacts')).toMatchObject([{ categoryId: family.id }]);
});

it('moves a member who is no longer listed to Friends', async () => {
  const { owner, category } = await createWorkCategory();

  await owner.callRoute(`PUT /categories/${category.id}/members`, { userIds: [] });

  expect(await owner.callRoute('GET /contacts')).toMatchObject([{ categoryId: null }]);
});

it('moves the members of a deleted category to Friends', async () => {
  const { owner, category } = await createWorkCategory();

  await owner.callRoute(`DELETE /categories/${category.id}`);

  expect(await owner.callRoute('GET /contacts')).toMatchObject([{ categoryId: null }]);
});

it('does not show the category to its member', async () => {
  const { member } = await createWorkCategory();

  expect(await member.callRoute('GET /contacts')).toMatchObject([{ categoryId: null }]);
});

it('notifies the other devices of the owner', async () => {
  const { owner, category } = await createWorkCategory();
  const secondDevice = await addDevice(owner);

  await owner.callRoute(`DELETE /categories/${category.id}`);

  expect(await secondDevice.getEvents('contacts:changed')).toHaveLength(1);
});

it.each([
  { route: 'PATCH /categories/:id', body: { name: 'Mine' } },
  { route: 'DELETE /categories/:id', body: undefined },
  { route: 'PUT /categories/:id/members', body: { userIds: [] } },
])('answers $route for the category of another user with 404', async ({ route, body }) => {
  const { member, category } = await createWorkCategory();

  expect(await member.sendRequest(route.replace(':id', category.id), body)).toMatchObject({ status: 404 });
});

it('refuses to put a contact in the category of another user', async () => {
  const { owner, member, category } = await createWorkCategory();

  const response = await member.sendRequest(`PATCH /contacts/${owner.userId}`, { categoryId: category.id });

  expect(response).toMatchObject({ status: 404 });
});
