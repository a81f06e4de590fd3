import type { TimesheetSource } from '@wagelight/core/work/timesheet';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useToday } from '../../store/liveClock';
import { IconButton } from '../../ui/IconButton';

export function AddTimeButton({
  source: { client, work },
}: {
  source: TimesheetSource;
}): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const day = work.range.until <= today ? work.range.from : today;
  return (
    <IconButton
      icon={Plus}
      label="Add time"
      outlined
      onPress={() => navigation.navigate('AddTime', { clientId: client.id, day })}
    />
  );
}
