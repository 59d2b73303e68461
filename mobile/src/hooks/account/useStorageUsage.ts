import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { ServerStorageUsage } from '@tern/protocol';
import { sum } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { selectChatAttachments, selectDatabaseSize } from '@/database/storageUsage';
import type { FileCategory } from '@/database/storedFiles';
import { useShowError, useShowToast } from '@/hooks/app/useToast';
import { useFileUsage } from '@/hooks/files/useFileUsage';
import { getChatStorageUsage, type ChatStorageUsage } from '@/services/account/getChatStorageUsage';
import { fetchServerStorageUsage } from '@/services/api/account';

export type StorageCategory = FileCategory | 'messages';

export interface PhoneStorageUsage {
  bytesByCategory: Record<StorageCategory, number>;
  totalBytes: number;
  clearableBytes: number;
}

/** A temporary query that runs each time the screen gains focus. */
function useMeasurement<Value>(name: string, queryFn: () => Promise<Value>): UseQueryResult<Value> {
  return useQuery({ queryKey: ['storageUsage', name], queryFn, enabled: useIsFocused(), staleTime: 0, gcTime: 0 });
}

export function usePhoneStorageUsage(): PhoneStorageUsage {
  const { database } = useSession();
  const fileUsage = useFileUsage();
  const { data: databaseBytes = 0 } = useMeasurement('database', () => database.read(selectDatabaseSize));
  const bytesByCategory = { ...fileUsage.bytesByCategory, messages: databaseBytes };
  return { ...fileUsage, bytesByCategory, totalBytes: sum(Object.values(bytesByCategory)) };
}

export function useChatStorageUsage(): ChatStorageUsage[] {
  const { database, transfers } = useSession();
  const files = useStore(transfers.store, (state) => state.files);
  const { data: attachments } = useMeasurement('chats', () => database.read(selectChatAttachments));
  return useMemo(() => getChatStorageUsage(attachments ?? [], files), [attachments, files]);
}

export function useServerStorageUsage(): UseQueryResult<ServerStorageUsage> {
  const { http } = useSession();
  return useMeasurement('server', () => fetchServerStorageUsage(http));
}

export function useCacheClearing(): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();
  const { adapters, transfers } = useSession();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: () => Promise.all([transfers.clearCache(), adapters.clearImageCache()]),
    onSuccess: () => showToast(t('me.storage.cleared')),
    onError: useShowError(),
  });
}
