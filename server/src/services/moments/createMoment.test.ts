import { randomUUID } from 'node:crypto';

import { downloadAttachment, uploadAttachment, uploadPhoto } from '@tern/dev/server/testing/attachments';
import { createCategory } from '@tern/dev/server/testing/contacts';
import { createUser } from '@tern/dev/server/testing/fixtures';
import { createFriend } from '@tern/dev/server/testing/groups';
import { getMoment, listFeed, postMoment } from '@tern/dev/server/testing/moments';
import { startSuiteServer } from '@tern/dev/server/testing/startSuiteServer';
import { MOMENT_PAGE_SIZE, type MomentPage } from '@tern/protocol';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { attachments } from '../../database/schema/attachments';
import { moments } from '../../database/schema/moments';

const server = await startSuiteServer();

describe('posting', () => {
  it('keeps the order of the photos', async () => {
    const author = await createUser(server);
    const photos = await Promise.all(range(3).map(() => uploadPhoto(author)));

    const momentId = await postMoment(author, { text: '', photoIds: photos.map((photo) => photo.id) });

    expect((await getMoment(author, momentId)).photos).toEqual(photos);
  });

  it('stores one post for concurrent requests with the same id', async () => {
    const author = await createUser(server);
    const fields = { id: randomUUID(), photoIds: [(await uploadPhoto(author)).id] };

    await Promise.all(range(3).map(() => postMoment(author, fields)));

    expect(await listFeed(author)).toHaveLength(1);
  });

  it('counts the text limit in visible characters', async () => {
    const author = await createUser(server);
    const text = '👍🏽'.repeat(2000);

    const momentId = await postMoment(author, { text });

    expect((await getMoment(author, momentId)).text).toBe(text);
  });

  it.each([
    ['blank text without a photo', { text: ' \n' }],
    ['2,001 characters', { text: 'a'.repeat(2001) }],
    ['10 photos', { photoIds: range(10).map(() => randomUUID()) }],
    ['no selected category', { visibility: 'categories' as const }],
    ['an unknown category', { visibility: 'categories' as const, categoryIds: [randomUUID()] }],
  ])('rejects %s', async (_title, fields) => {
    const author = await createUser(server);

    await expect(postMoment(author, fields)).rejects.toThrow('invalid_request');
  });

  it('rejects a document as a photo', async () => {
    const author = await createUser(server);
    const document = await uploadAttachment(author, { content: Buffer.from('notes') });

    await expect(postMoment(author, { photoIds: [document.id] })).rejects.toThrow('invalid_request');
  });

  it('rejects a photo from the post of another user', async () => {
    const author = await createUser(server);
    const friend = await createFriend(server, author, 'Bob');
    const photoIds = [(await uploadPhoto(author)).id];
    await postMoment(author, { photoIds });

    await expect(postMoment(friend, { photoIds })).rejects.toThrow('invalid_request');
  });

  it('announces a post to its audience only', async () => {
    const author = await createUser(server);
    const [colleague, relative] = await Promise.all([
      createFriend(server, author, 'Bob'),
      createFriend(server, author, 'Carol'),
    ]);
    const category = await createCategory(author, 'Work', [colleague]);

    await postMoment(author, { visibility: 'categories', categoryIds: [category.id] });
    await server.context.backgroundTasks.waitUntilIdle();

    expect(await colleague.getEvents('moment:posted')).toEqual([{ authorId: author.userId }]);
    expect(await relative.getEvents('moment:posted')).toEqual([]);
  });
});

describe('deleting', () => {
  it('is refused to a viewer', async () => {
    const author = await createUser(server);
    const friend = await createFriend(server, author, 'Bob');

    const response = await friend.sendRequest(`DELETE /moments/${await postMoment(author)}`);

    expect(response.status).toBe(404);
    expect(await listFeed(author)).toHaveLength(1);
  });

  it('is published once to a viewer when it is repeated', async () => {
    const author = await createUser(server);
    const friend = await createFriend(server, author, 'Bob');
    const momentId = await postMoment(author);

    await author.callRoute(`DELETE /moments/${momentId}`);
    await author.callRoute(`DELETE /moments/${momentId}`);
    await server.context.backgroundTasks.waitUntilIdle();

    expect(await friend.getEvents('moment:deleted')).toEqual([{ momentId }]);
  });

  it('is not undone by a late retry', async () => {
    const author = await createUser(server);
    const id = await postMoment(author);
    await author.callRoute(`DELETE /moments/${id}`);

    await postMoment(author, { id });

    expect(await listFeed(author)).toEqual([]);
  });

  it('removes the photos from the server', async () => {
    const author = await createUser(server);
    const photo = await uploadPhoto(author);

    await author.callRoute(`DELETE /moments/${await postMoment(author, { photoIds: [photo.id] })}`);
    await server.runWorkers();

    expect((await downloadAttachment(author, photo.id)).status).toBe(404);
    expect(await server.context.database.$count(attachments, eq(attachments.id, photo.id))).toBe(0);
  });
});

describe('paging', () => {
  it('returns each post once when all share one timestamp', async () => {
    const author = await createUser(server);
    const momentIds = await Promise.all(range(MOMENT_PAGE_SIZE + 5).map(() => postMoment(author)));
    await server.context.database
      .update(moments)
      .set({ createdAt: new Date() })
      .where(eq(moments.authorId, author.userId));

    const firstPage = await author.callRoute<MomentPage>('GET /moments');
    const lastPage = await author.callRoute<MomentPage>(`GET /moments?cursor=${firstPage.nextCursor}`);

    expect([...firstPage.moments, ...lastPage.moments].map(({ id }) => id).sort()).toEqual(momentIds.sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  it.each(['', 'abc', '1_2', '1e99_00000000-0000-4000-8000-000000000000'])(
    'rejects the cursor "%s"',
    async (cursor) => {
      const user = await createUser(server);

      expect((await user.sendRequest(`GET /moments?cursor=${cursor}`)).status).toBe(400);
    },
  );
});
