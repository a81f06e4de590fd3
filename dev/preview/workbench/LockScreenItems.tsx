import { formatElapsed, formatTime } from '@wagelight/core/time/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { secondsShown } from '../secondsShown';
import { usePhoneTime, type PhoneProps } from './usePhone';

/** A sketch of the Live Activity, and the delivered notifications, newest first. */
export function LockScreenItems({ phone }: PhoneProps): ReactElement {
  const { activity, delivered, zone, hourStyle } = useStore(phone.state);
  const now = usePhoneTime(phone);
  const display = activity?.display;
  return (
    <div className="lock-items">
      {display && (
        <div className="lock-item">
          <strong>{display.details?.title ?? 'Wagelight'}</strong>
          <span role="timer">{formatElapsed(secondsShown(display, now))}</span>
          <span>
            {display.heldSeconds === null
              ? (display.details?.subtitle ?? 'Clock running')
              : 'On a break'}
          </span>
        </div>
      )}
      {delivered.toReversed().map(({ id, at, title, body }) => (
        <button
          key={id}
          className="lock-item"
          onClick={() => void phone.setLocked(false).then(() => phone.tapNotification(id))}
        >
          <strong>{title}</strong>
          <small>{formatTime(at, zone, hourStyle)}</small>
          <span>{body}</span>
        </button>
      ))}
      {!display && delivered.length === 0 && (
        <span className="nothing">No running clock or notifications</span>
      )}
    </div>
  );
}
