import { formatTime, formatWeekdayAndDay } from '@wagelight/core/time/format';
import { dayOf } from '@wagelight/core/time/zone';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { LockScreenItems } from './LockScreenItems';
import { usePhoneTime, type PhoneProps } from './usePhone';

/** What iOS draws over the app: the status bar, the home bar and the Lock Screen. */
export function SystemOverlay({ phone }: PhoneProps): ReactElement {
  const { locked, appearance, airplaneMode, zone, hourStyle } = useStore(phone.state);
  const now = usePhoneTime(phone);
  const [time] = formatTime(now, zone, hourStyle).split(/\s/);
  const Radio = airplaneMode ? Plane : Wifi;
  return (
    <>
      {locked && (
        <div className="wallpaper locked">
          <span>{formatWeekdayAndDay(dayOf(now, zone))}</span>
          <time>{time}</time>
          <LockScreenItems phone={phone} />
          <button className="lock-item unlock" onClick={() => void phone.setLocked(false)}>
            Unlock
          </button>
        </div>
      )}
      <div className={`system-bars ${locked ? 'dark' : appearance}`} aria-hidden>
        <span>{!locked && time}</span>
        <span className="island" />
        <span>
          <Radio size={17} strokeWidth={2.5} />
          <BatteryFull size={24} />
        </span>
      </div>
    </>
  );
}
