import type { ReactElement } from 'react';
import type { Appearance } from '../../services/device';
import { useFlag } from '../../store/flags';
import { appearanceFlag, hourStyleFlag, useHourStyle } from '../../store/preferences';
import { RowCard } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Segments, type Option } from '../../ui/Segments';

const APPEARANCES: Option<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function DisplaySettings(): ReactElement {
  const [appearance, setAppearance] = useFlag(appearanceFlag);
  const [, setHourStyle] = useFlag(hourStyleFlag);
  return (
    <Section title="Appearance">
      <Segments
        label="Appearance"
        options={APPEARANCES}
        value={appearance}
        onChange={setAppearance}
      />
      <RowCard>
        <SwitchRow
          title="24-hour time"
          isOn={useHourStyle() === '24-hour'}
          onChange={isOn => setHourStyle(isOn ? '24-hour' : '12-hour')}
        />
      </RowCard>
    </Section>
  );
}
