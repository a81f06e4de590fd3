import type { Day } from '@wagelight/core/time/calendar';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useClose } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/Button';
import { DayBox } from '../../ui/form/WhenBoxes';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { useTimesheetChoice } from './choice';

export function PeriodSheet({ route }: ScreenProps<'TimesheetPeriod'>): ReactElement {
  const close = useClose();
  const [picked, setPicked] = useState(route.params.day);
  const show = (day: Day | null): void => {
    useTimesheetChoice.setState({ day });
    close();
  };

  return (
    <Sheet
      title="Choose a week"
      footer={
        <Row wrap>
          <Button label="This week" fill="outline" grow onPress={() => show(null)} />
          <Button label="Show" grow onPress={() => show(picked)} />
        </Row>
      }
    >
      <DayBox label="Any day in the week" value={picked} onChange={setPicked} />
    </Sheet>
  );
}
