import notifee, { TriggerType } from '@notifee/react-native';
import type { PlannedNotification } from '@wagelight/core/notifications/planned';
import { SECOND, type Zone } from '@wagelight/core/time/instant';
import type { Notifications } from '../services/notifications';
import { phoneZone } from './locale';

const MARGIN = 3 * SECOND;

/** iOS is given the wall time, so in another zone the same instant is another request. */
type Request = PlannedNotification & { zone: Zone };

function send({ id, at, title, body, link }: Request): Promise<string> {
  return notifee.createTriggerNotification(
    { id, title, body, data: { link }, ios: { sound: 'default' } },
    // The library refuses a time that has passed, so one that is about to is moved on.
    { type: TriggerType.TIMESTAMP, timestamp: Math.max(at, Date.now() + MARGIN) },
  );
}

/** It has left the schedule only because its time has come, and iOS is about to show it. */
function hasJustComeDue(request: Request | undefined): boolean {
  return request !== undefined && request.at <= Date.now() && request.at > Date.now() - 2 * MARGIN;
}

/**
 * Hands iOS only what has changed. A request replaces the one with its id in one step, so a kill
 * midway removes nothing that is still wanted.
 */
export function pendingKeeper(): Notifications['replacePending'] {
  const sent = new Map<string, Request>();

  return async planned => {
    const pending = await notifee.getTriggerNotificationIds();
    for (const id of sent.keys()) if (!pending.includes(id)) sent.delete(id);

    // These go first, to make room within the system's limit.
    const unwanted = pending.filter(
      id => !planned.some(each => each.id === id) && !hasJustComeDue(sent.get(id)),
    );
    if (unwanted.length > 0) await notifee.cancelTriggerNotifications(unwanted);

    const zone = phoneZone();
    for (const each of planned.filter(({ at }) => at > Date.now() - MARGIN)) {
      const request = { ...each, zone };
      if (JSON.stringify(request) === JSON.stringify(sent.get(each.id))) continue;
      await send(request);
      sent.set(each.id, request);
    }
  };
}
