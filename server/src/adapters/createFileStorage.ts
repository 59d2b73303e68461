import { createDiskFileStorage } from './diskFileStorage';
import type { FileStorage } from './fileStorage';
import { createS3FileStorage } from './s3FileStorage';
import type { Config } from '../config';

export function createFileStorage(config: Config): FileStorage {
  return config.s3Bucket
    ? createS3FileStorage(config.s3Bucket, config)
    : createDiskFileStorage(config.storageDirectory);
}
