import { HOUR, MINUTE } from '@wagelight/core/time/instant';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { parseTime, toWallText } from '../wallText';
import { Card, Choice, Toggle } from './controls';
import { usePhoneTime, type PhoneProps } from './usePhone';

const STEPS = {
  '+10 min': 10 * MINUTE,
  '+1 hour': HOUR,
  '+8 hours': 8 * HOUR,
  '+1 day': 24 * HOUR,
};
const ZONES = Object.fromEntries(Intl.supportedValuesOf('timeZone').map(zone => [zone, zone]));

function TimeForm({ phone }: PhoneProps): ReactElement {
  const { zone } = useStore(phone.state);
  const now = usePhoneTime(phone);
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <form
      className="buttons"
      onSubmit={event => {
        event.preventDefault();
        if (typed)
          void phone.moveClock({ time: parseTime(typed, zone) }).then(() => setTyped(null));
      }}
    >
      <input
        type="datetime-local"
        aria-label="Date and time"
        required
        min="1970-01-02T00:00"
        max="9999-12-30T00:00"
        value={typed ?? toWallText(now, zone)}
        onChange={({ target }) => setTyped(target.value)}
      />
      <button disabled={typed === null}>Set</button>
    </form>
  );
}

export function ClockCard({ phone }: PhoneProps): ReactElement {
  const { zone, clock } = useStore(phone.state);
  return (
    <Card title="Clock">
      <TimeForm phone={phone} />
      <div className="buttons">
        {Object.entries(STEPS).map(([label, step]) => (
          <button key={label} onClick={() => void phone.moveClock({ by: step })}>
            {label}
          </button>
        ))}
      </div>
      <Choice
        label="Time zone"
        value={zone}
        options={{ ...ZONES, [zone]: zone }}
        onChange={next => void phone.moveClock({ zone: next })}
      />
      <Toggle
        label="Freeze time"
        value={'frozenAt' in clock}
        onChange={frozen => phone.setClock(phone.now(), frozen)}
      />
    </Card>
  );
}
