import type { Account, NotificationContent, NotificationTarget } from '@tern/protocol';

import type { Unsubscribe } from '@/adapters/DeviceAdapters';
import type { NotificationResponse } from '@/adapters/Notifications';

import { createPermissionPrompt, type PermissionPrompt } from './createPermissionPrompt';
import { createPushRegistration, type PushRegistration } from './createPushRegistration';
import { fetchAccount } from '../api/account';
import { ACCOUNT_QUERY_KEY } from '../queries/queryKeys';
import type { SessionCore } from '../session/SessionCore';

type TargetType = NotificationTarget['type'];
type ResponseListener = (response: NotificationResponse) => void;

/** Without `showsPreviews`, the content must hold no name and no user's text. */
type BuildContent = (settings: { showsPreviews: boolean }) => NotificationContent;

export interface NotificationService extends PushRegistration {
  permissionPrompt: PermissionPrompt;
  /** Shows a local notification according to the account's settings, unless the server's push will show it. */
  showNotification: (buildContent: BuildContent) => Promise<void>;
  dismissNotification: (target: NotificationTarget) => void;
  /** Each target type has one listener. A response that came earlier, as on a cold start, is delivered at once. */
  onResponse: (targetType: TargetType, listener: ResponseListener) => Unsubscribe;
}

export function createNotificationService(core: SessionCore): NotificationService {
  const { adapters, http, queryClient, scope } = core;
  const registration = createPushRegistration(core);
  const responseListeners = new Map<TargetType, ResponseListener>();
  let pendingResponse: NotificationResponse | undefined;

  function deliverResponse(response: NotificationResponse): void {
    const listener = responseListeners.get(response.target.type);
    pendingResponse = listener ? undefined : response;
    listener?.(response);
  }

  function getAccount(): Promise<Account> {
    return queryClient.fetchQuery({ queryKey: ACCOUNT_QUERY_KEY, queryFn: () => fetchAccount(http) });
  }

  scope.addCleanup(adapters.notifications.subscribeToResponses(deliverResponse));

  return {
    ...registration,
    permissionPrompt: createPermissionPrompt(core),
    async showNotification(buildContent) {
      if (registration.store.getState().isPushEnabled && !adapters.appState.isForeground()) {
        return;
      }
      const account = await getAccount();
      if (account.showsNotifications) {
        const content = buildContent({ showsPreviews: account.showsNotificationPreviews });
        const isSilent = Boolean(content.isSilent) || !account.playsNotificationSound;
        await adapters.notifications.showNotification({ ...content, isSilent });
      }
    },
    dismissNotification: (target) => scope.runInBackground(adapters.notifications.dismissNotification(target)),
    onResponse(targetType, listener) {
      responseListeners.set(targetType, listener);
      if (pendingResponse) {
        deliverResponse(pendingResponse);
      }
      return () => responseListeners.delete(targetType);
    },
  };
}
