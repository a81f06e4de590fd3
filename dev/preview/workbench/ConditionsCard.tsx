import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { COACH_REPLY_LABELS } from '../../stand-ins/coach';
import type { Switches } from '../../stand-ins/phone/state';
import { Card, Choice, Toggle } from './controls';
import { TextSizeChoice } from './TextSizeChoice';
import type { PhoneProps } from './usePhone';

const ICLOUD = {
  on: 'On',
  off: 'Off or signed out',
  full: 'Full',
  downloading: 'Still downloading',
};
const PERMISSIONS = { 'not-asked': 'Not asked yet', allowed: 'Allowed', denied: 'Denied' };
const HOUR_STYLES = { '12-hour': '12-hour', '24-hour': '24-hour' };

export function ConditionsCard({ phone }: PhoneProps): ReactElement {
  const switches: Switches = useStore(phone.state);
  const bound = <Name extends keyof Switches>(
    name: Name,
  ): { value: Switches[Name]; onChange: (value: Switches[Name]) => void } => ({
    value: switches[name],
    onChange: value => phone.change({ [name]: value }),
  });

  return (
    <Card title="Conditions">
      <Toggle label="Airplane mode" {...bound('airplaneMode')} />
      <Choice label="iCloud Drive" options={ICLOUD} {...bound('iCloud')} />
      <Choice label="Coach’s reply" options={COACH_REPLY_LABELS} {...bound('coachReply')} />
      <Choice label="Region’s clock" options={HOUR_STYLES} {...bound('hourStyle')} />
      <TextSizeChoice phone={phone} />
      <Choice label="Notifications" options={PERMISSIONS} {...bound('notificationPermission')} />
      <div>
        <Toggle label="Allow notifications when asked" {...bound('allowsNotifications')} />
        <Toggle label="Allow Live Activities" {...bound('liveActivities')} />
        <Toggle label="Cancel the share sheet" {...bound('cancelsShare')} />
      </div>
    </Card>
  );
}
