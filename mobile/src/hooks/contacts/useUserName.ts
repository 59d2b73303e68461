import { useGetUserName } from './useGetUserName';
import { useUserProfile } from './useUserProfile';

/** Any user's nickname or name. Undefined until this device has fetched their profile once. */
export function useUserName(userId: string | undefined): string | undefined {
  const getUserName = useGetUserName();
  const user = useUserProfile(userId);
  return user && getUserName(user);
}
