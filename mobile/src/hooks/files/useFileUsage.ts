import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { getFileUsage, type FileUsage } from '@/stores/fileStore';

export function useFileUsage(): FileUsage {
  const files = useStore(useSession().transfers.store, (state) => state.files);
  return useMemo(() => getFileUsage(Object.values(files)), [files]);
}
