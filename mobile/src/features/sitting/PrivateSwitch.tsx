import type { ReactElement } from 'react';
import { RowCard } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';

export function PrivateSwitch(props: {
  isOn: boolean;
  onChange: (isPrivate: boolean) => void;
}): ReactElement {
  return (
    <RowCard>
      <SwitchRow title="Private" hint="Keep it off timesheets and reports" {...props} />
    </RowCard>
  );
}
