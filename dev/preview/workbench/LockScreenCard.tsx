import { count } from '@wagelight/core/text';
import { formatDayAndTime } from '@wagelight/core/time/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Card, Toggle } from './controls';
import { LockScreenItems } from './LockScreenItems';
import type { PhoneProps } from './usePhone';

export function LockScreenCard({ phone }: PhoneProps): ReactElement {
  const { locked, pending, zone, hourStyle } = useStore(phone.state);
  return (
    <Card title="Lock Screen">
      <div className="wallpaper">
        <LockScreenItems phone={phone} />
      </div>
      <Toggle label="Lock the phone" value={locked} onChange={next => void phone.setLocked(next)} />
      {pending.length > 0 && (
        <details>
          <summary>{count(pending.length, 'notification')} scheduled</summary>
          {pending.map(({ id, at, title }) => (
            <div key={id} className="row">
              {title}
              <button onClick={() => void phone.moveClock({ time: at })}>
                Go to {formatDayAndTime(at, zone, hourStyle)}
              </button>
            </div>
          ))}
        </details>
      )}
    </Card>
  );
}
