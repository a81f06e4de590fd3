import type { ReactElement } from 'react';
import { useFlag } from '../../store/flags';
import { lockScreenDetailsFlag } from '../../store/preferences';
import { RowCard } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { AnyAlertTrouble } from './NotificationTrouble';

export function AlertSettings(): ReactElement {
  const [withDetails, setWithDetails] = useFlag(lockScreenDetailsFlag);
  return (
    <Section title="Lock Screen and alerts">
      <RowCard>
        <SwitchRow
          title="Lock Screen details"
          hint="Show the client, task and rate, and name your monthly amount in alerts. Anyone who sees your phone can read them."
          isOn={withDetails}
          onChange={setWithDetails}
        />
      </RowCard>
      <AnyAlertTrouble />
    </Section>
  );
}
