import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Device } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/app/useToast';
import { fetchDevices, renameDevice, signOutDevice } from '@/services/api/devices';
import { DEVICES_QUERY_KEY } from '@/services/devices/deviceQueryKeys';

export function useOwnDeviceId(): string {
  return useSession().credentials.deviceId;
}

export function useDevices(): UseQueryResult<Device[]> {
  const { http } = useSession();
  return useQuery({ queryKey: DEVICES_QUERY_KEY, queryFn: () => fetchDevices(http) });
}

export function useDeviceRename(deviceId: string): UseMutationResult<void, Error, string> {
  const { http, queryClient } = useSession();
  return useMutation({
    mutationFn: (name: string) => renameDevice(http, deviceId, name),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY }),
  });
}

export function useRemoteSignOut(deviceId: string): UseMutationResult<void, Error, void> {
  const { http, queryClient } = useSession();
  return useMutation({
    mutationFn: () => signOutDevice(http, deviceId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY }),
    onError: useShowError(),
  });
}
