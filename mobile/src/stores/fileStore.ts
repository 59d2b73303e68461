import { sumBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalDatabase } from '@/database/openLocalDatabase';
import { storedFilesTable, type FileCategory, type StoredFile } from '@/database/storedFiles';

export interface Transfer {
  direction: 'upload' | 'download';
  /** `waiting` lasts while the phone is offline. */
  status: 'running' | 'waiting' | 'failed';
  transferredBytes: number;
  totalBytes: number;
  error?: unknown;
}

/** Both records are keyed by the content's path on the API. */
export interface FileState {
  /** Mirrors the `stored_files` table. */
  files: Record<string, StoredFile>;
  /** A transfer leaves when it completes or is cancelled. */
  transfers: Record<string, Transfer>;
}

export type FileStore = StoreApi<FileState>;

export interface FileUsage {
  bytesByCategory: Record<FileCategory, number>;
  clearableBytes: number;
}

export async function loadFileStore(database: LocalDatabase): Promise<FileStore> {
  const state: FileState = { files: await database.read(storedFilesTable.selectAll), transfers: {} };
  return createStore(() => state);
}

export function selectWholeFile({ files }: FileState, path: string): StoredFile | undefined {
  return files[path]?.status === 'partial' ? undefined : files[path];
}

export function isFileClearable({ status, isKept }: StoredFile): boolean {
  return status !== 'imported' && !isKept;
}

export function getFileUsage(files: StoredFile[]): FileUsage {
  const bytesByCategory = { photo: 0, video: 0, voice: 0, document: 0 };
  for (const { category, sizeBytes } of files) {
    bytesByCategory[category] += sizeBytes;
  }
  return { bytesByCategory, clearableBytes: sumBy(files.filter(isFileClearable), (file) => file.sizeBytes) };
}
