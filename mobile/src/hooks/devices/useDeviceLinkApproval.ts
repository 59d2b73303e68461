import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { DeviceDescription } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { approveDeviceLink, fetchLinkingDevice } from '@/services/api/devices';

/** The signed-out device that shows `code`. */
export function useLinkingDevice(code: string): UseQueryResult<DeviceDescription> {
  const { http } = useSession();
  return useQuery({ queryKey: ['linkingDevice', code], queryFn: () => fetchLinkingDevice(http, code), gcTime: 0 });
}

export function useDeviceLinkApproval(code: string): UseMutationResult<void, Error, void> {
  const { http } = useSession();
  return useMutation({ mutationFn: () => approveDeviceLink(http, code) });
}
