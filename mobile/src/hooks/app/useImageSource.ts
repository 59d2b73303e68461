import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useSession } from '@/context/SessionContext';

export function useImageSource(path: string): ImageSource {
  const { apiUrl, token } = useSession().credentials;
  return useMemo(
    () => ({ uri: apiUrl + path, cacheKey: path, headers: { Authorization: `Bearer ${token}` } }),
    [apiUrl, path, token],
  );
}
