import './notificationBanner.css';

import type { NotificationContent } from '@tern/protocol';
import { z } from 'zod';

import type { Notifications } from '@/adapters/Notifications';

import { createFakeNotifications, type FakeNotifications } from '../mobile/createFakeNotifications';

const BANNER_DURATION_MS = 5000;
const PERMISSION_KEY = 'notificationPermission';

const permissionSchema = z.enum(['granted', 'denied', 'undetermined']).catch('undetermined');

function createElement(tagName: string, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement(tagName);
  element.dir = 'auto';
  element.append(...children);
  return element;
}

function createBanner(notifications: FakeNotifications, { title, body, target }: NotificationContent): HTMLElement {
  const contentButton = createElement('button', createElement('strong', title), createElement('span', body));
  contentButton.onclick = () => notifications.tapNotification(target);
  const banner = createElement('aside', contentButton);
  banner.className = 'notification-banner';
  banner.ariaLabel = 'Notification';

  for (const action of notifications.store.getState().actionsByTargetType[target.type] ?? []) {
    const actionButton = createElement('button', action.label);
    actionButton.onclick = () => notifications.tapNotification(target, action.id);
    banner.append(actionButton);
  }
  return banner;
}

/** Shows each new notification as a banner over the app, and the icon badge in the tab's title. */
export function createBrowserNotifications(): Notifications {
  const permission = permissionSchema.parse(sessionStorage.getItem(PERMISSION_KEY));
  const notifications = createFakeNotifications({ permission });
  let banner: { element: HTMLElement; content: NotificationContent } | undefined;

  notifications.store.subscribe((state, previousState) => {
    sessionStorage.setItem(PERMISSION_KEY, state.permission);
    window.parent.document.title = state.badgeCount > 0 ? `(${state.badgeCount}) Tern` : 'Tern';

    const contents = Object.values(state.notificationsById);
    const previousContents = Object.values(previousState.notificationsById);
    const newContent = contents.find((content) => !previousContents.includes(content));
    if (banner && (newContent || !contents.includes(banner.content))) {
      banner.element.remove();
    }
    if (newContent) {
      const element = document.body.appendChild(createBanner(notifications, newContent));
      banner = { element, content: newContent };
      setTimeout(() => element.remove(), BANNER_DURATION_MS);
    }
  });
  return notifications;
}
