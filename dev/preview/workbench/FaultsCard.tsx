import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { FAULTS, type Fault } from '../../stand-ins/phone/faults';
import { Card } from './controls';
import type { PhoneProps } from './usePhone';

export function FaultsCard({ phone }: PhoneProps): ReactElement {
  const { failing } = useStore(phone.state);
  const toggle = (fault: Fault): void =>
    phone.change({
      failing: failing.includes(fault)
        ? failing.filter(other => other !== fault)
        : [...failing, fault],
    });

  return (
    <Card title="Make it fail">
      <div className="buttons">
        {(Object.keys(FAULTS) as Fault[]).map(fault => (
          <button key={fault} aria-pressed={failing.includes(fault)} onClick={() => toggle(fault)}>
            {FAULTS[fault]}
          </button>
        ))}
      </div>
    </Card>
  );
}
