import { hash, randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { S3 } from '@aws-sdk/client-s3';
import {
  buildAttachment,
  downloadAttachment,
  fetchAsClient,
  sendAttachment,
  sendChunk,
  uploadAttachment,
  uploadPhoto,
} from '@tern/dev/server/testing/attachments';
import { createDirectConversation } from '@tern/dev/server/testing/fixtures';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import { findFreePort, startLocalService } from '@tern/dev/startLocalService';
import { noop, range, retry } from 'es-toolkit';
import { afterAll, expect, it } from 'vitest';

import { moveClient, startCluster } from './startCluster';

const BUCKET = 'tern';
const MEBIBYTE = 1024 * 1024;
const credentials = { accessKeyId: 'tern', secretAccessKey: 'tern-secret' };

async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'tern-s3-'));
  const portOptions = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [`-${name}.port`, `-${name}.port.grpc`]);
  const ports = await Promise.all(range(portOptions.length).map(findFreePort));
  const service = await startLocalService(
    'weed',
    [
      'server',
      '-s3',
      '-s3.port.iceberg=0',
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=1024',
      '-volume.max=30',
      `-dir=${directory}`,
      ...portOptions.map((option, index) => `${option}=${ports[index]}`),
    ],
    ports[0],
    { AWS_ACCESS_KEY_ID: credentials.accessKeyId, AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey },
  );
  afterAll(() => service.stop().then(() => rm(directory, { recursive: true })));
  return `http://127.0.0.1:${ports[0]}`;
}

const endpoint = await startSeaweedFs();
const s3 = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
await retry(() => s3.createBucket({ Bucket: BUCKET }), { retries: 50, delay: 200 });
const cluster = await startCluster({
  storageEnvironment: {
    S3_BUCKET: BUCKET,
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  },
});
const { sender, conversationId } = await createDirectConversation(cluster.setupServer);
const [firstClient, secondClient] = [
  await moveClient(sender, cluster.firstUrl),
  await moveClient(sender, cluster.secondUrl),
];

async function listObjectKeys() {
  return ((await s3.listObjectsV2({ Bucket: BUCKET })).Contents ?? []).map((object) => object.Key);
}

async function fetchUploadOffset(client: TestClient, attachmentId: string) {
  const options = { method: 'HEAD', headers: { 'Tus-Resumable': '1.0.0' } };
  const { status, headers } = await fetchAsClient(client, `/uploads/${attachmentId}`, options);
  expect(status).toBe(200);
  return Number(headers.get('Upload-Offset'));
}

it('resumes on one process an upload that stalled on another', async () => {
  const id = randomUUID();
  const content = randomBytes(20 * MEBIBYTE);
  await firstClient.callRoute('POST /uploads', buildAttachment({ id, sizeBytes: content.length }));
  const stalledRequest = createRequest(`${cluster.firstUrl}/uploads/${id}`, {
    method: 'PATCH',
    headers: {
      Authorization: `Bearer ${sender.grant.token}`,
      'Tus-Resumable': '1.0.0',
      'Upload-Offset': 0,
      'Content-Type': 'application/offset+octet-stream',
      'Content-Length': content.length,
    },
  }).on('error', noop);
  await new Promise((resolve) => stalledRequest.write(content.subarray(0, 16 * MEBIBYTE), resolve));

  // A new SeaweedFS creates its volumes so late that the first process can hold the lock past its timeout.
  const offset = await retry(() => fetchUploadOffset(secondClient, id), { retries: 3 });
  await sendChunk(secondClient, id, offset, content.subarray(offset));
  stalledRequest.destroy();
  await secondClient.callRoute('POST /attachments', { attachmentId: id });

  const download = await downloadAttachment(firstClient, id);
  expect(offset).toBeGreaterThan(0);
  expect(hash('sha256', Buffer.from(await download.arrayBuffer()))).toBe(hash('sha256', content));
});

it('serves a thumbnail that another process made', async () => {
  const photo = await uploadPhoto(firstClient);

  expect(await downloadAttachment(secondClient, photo.id, 'thumbnail')).toMatchObject({ status: 200 });
});

it('deletes the objects of a recalled file', async () => {
  const expectedKeys = await listObjectKeys();
  const message = await sendAttachment(
    firstClient,
    conversationId,
    await uploadAttachment(firstClient, { content: randomBytes(100) }),
  );

  await secondClient.callEvent('message:recall', { conversationId, seq: message.seq });
  await cluster.setupServer.runWorkers();

  await expect.poll(listObjectKeys).toEqual(expectedKeys);
});
