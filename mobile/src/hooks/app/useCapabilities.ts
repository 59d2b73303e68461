import { useQuery } from '@tanstack/react-query';
import type { Capabilities } from '@tern/protocol';

import { useAppServices } from '@/context/AppContext';

/** Undefined until the server has answered. */
export function useCapabilities(): Capabilities | undefined {
  const { auth } = useAppServices();
  return useQuery({ queryKey: ['capabilities'], queryFn: auth.fetchCapabilities, retry: true }).data;
}
