import type { Readable } from 'node:stream';

import { S3 } from '@aws-sdk/client-s3';
import { S3Store } from '@tus/s3-store';
import { ERRORS, type Upload } from '@tus/server';
import { asyncNoop } from 'es-toolkit';

import type { FileStorage } from './fileStorage';
import type { Config } from '../config';

// The smallest part that S3 accepts. The store buffers one part on disk for each upload in progress.
const PART_SIZE_BYTES = 5 * 1024 * 1024;

// The store's default cache would keep an upload that another process has finished or deleted.
const DISABLED_CACHE = { get: () => Promise.resolve(undefined), set: asyncNoop, delete: asyncNoop };

class UploadStore extends S3Store {
  /** The base class reports offset 0 for a finished upload where, as in SeaweedFS, listing its parts does not fail. */
  override async getUpload(key: string): Promise<Upload> {
    const upload = await super.getUpload(key);
    if (upload.offset === 0) {
      const { Contents = [] } = await this.client.listObjectsV2({ Bucket: this.bucket, Prefix: key });
      upload.offset = Contents.find((object) => object.Key === key)?.Size ?? 0;
    }
    return upload;
  }
}

export function createS3FileStorage(
  bucket: string,
  { s3Endpoint, s3Region, s3AccessKeyId = '', s3SecretAccessKey = '' }: Config,
): FileStorage {
  const clientConfig = {
    endpoint: s3Endpoint,
    region: s3Region,
    forcePathStyle: true,
    credentials: { accessKeyId: s3AccessKeyId, secretAccessKey: s3SecretAccessKey },
  };
  const client = new S3(clientConfig);
  const uploadStore = new UploadStore({
    s3ClientConfig: { ...clientConfig, bucket },
    partSize: PART_SIZE_BYTES,
    useTags: false,
    cache: DISABLED_CACHE,
  });

  return {
    uploadStore,
    // S3 acknowledges a write only once it is durable.
    flushUpload: asyncNoop,
    async writeFile(key, content) {
      await client.putObject({ Bucket: bucket, Key: key, Body: content });
    },
    async readRange(key, { start, end }) {
      const { Body } = await client.getObject({ Bucket: bucket, Key: key, Range: `bytes=${start}-${end}` });
      return Body as Readable;
    },
    async deleteFile(key) {
      // `remove` aborts an unfinished upload, but reports a finished one as missing without deleting it.
      await uploadStore.remove(key).catch((error: unknown) => {
        if (error !== ERRORS.FILE_NOT_FOUND) {
          throw error;
        }
      });
      await Promise.all(
        [key, `${key}.info`].map((objectKey) => client.deleteObject({ Bucket: bucket, Key: objectKey })),
      );
    },
  };
}
