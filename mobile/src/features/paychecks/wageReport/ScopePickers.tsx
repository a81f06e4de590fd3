import { withFirstMonth, withLastMonth, type ReportScope } from '@wagelight/core/paychecks/scope';
import { readClients } from '@wagelight/record/work/readClients';
import { useState, type ReactElement } from 'react';
import { useRecordQuery } from '../../../data/useRecordQuery';
import { ChipChoices } from '../../../ui/form/ChipChoices';
import { MonthBox, MonthPicker } from '../../../ui/form/MonthBox';
import { Segments } from '../../../ui/Segments';

const LENGTHS = [
  { value: false, label: 'One month' },
  { value: true, label: 'Several months' },
];

interface ScopePickersProps {
  scope: ReportScope;
  onChange: (scope: ReportScope) => void;
}

export function ScopePickers({ scope, onChange }: ScopePickersProps): ReactElement {
  const { data: clients = [] } = useRecordQuery(readClients);
  const [isSeveral, setIsSeveral] = useState(scope.firstMonth !== scope.lastMonth);
  return (
    <>
      <Segments
        label="Length"
        options={LENGTHS}
        value={isSeveral}
        onChange={several => {
          setIsSeveral(several);
          if (!several) onChange(withFirstMonth(scope, scope.lastMonth));
        }}
      />
      {isSeveral ? (
        <>
          <MonthBox
            label="First month"
            value={scope.firstMonth}
            onChange={month => onChange(withFirstMonth(scope, month))}
          />
          <MonthBox
            label="Last month"
            value={scope.lastMonth}
            onChange={month => onChange(withLastMonth(scope, month))}
          />
        </>
      ) : (
        <MonthPicker
          value={scope.lastMonth}
          onChange={month => onChange({ ...scope, firstMonth: month, lastMonth: month })}
        />
      )}
      {clients.length > 1 && (
        <ChipChoices
          label="Client"
          options={[
            { value: null, label: 'All clients' },
            ...clients.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={scope.clientId}
          onChange={clientId => onChange({ ...scope, clientId })}
        />
      )}
    </>
  );
}
