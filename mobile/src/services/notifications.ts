import type { PlannedNotification } from '@wagelight/core/notifications/planned';
import type { Unsubscribe } from './device';

export type NotificationPermission = 'not-asked' | 'allowed' | 'denied';

export interface Notifications {
  permission(): Promise<NotificationPermission>;
  /** Shows the system's question the first time, and gives the standing answer after that. */
  requestPermission(): Promise<NotificationPermission>;
  /** Makes these the only pending ones. Those already delivered stay. */
  replacePending(planned: readonly PlannedNotification[]): Promise<void>;
  /** Removes pending and delivered ones. */
  clear(): Promise<void>;
  /** Hears the link of each notification that is tapped. */
  onTap(listener: (link: string) => void): Unsubscribe;
}
