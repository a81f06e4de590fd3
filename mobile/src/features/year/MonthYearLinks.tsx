import type { MonthSource } from '@wagelight/core/month/figures';
import { yearOf } from '@wagelight/core/time/calendar';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';
import { NotLoaded } from '../../ui/Loaded';
import { HoursMeter } from './trial/HoursMeter';
import type { TrialGlance } from './trial/useTrialGlance';

export function MonthYearLinks({
  source: { month, work },
  query,
  glance,
}: TrialGlance & { source: MonthSource }): ReactElement {
  const navigation = useAppNavigation();
  const year = yearOf(month);
  return (
    <>
      <RowCard>
        <LinkRow
          icon={ChartBar}
          title="The year"
          hint={`${year}, month by month`}
          onPress={() => navigation.navigate('Year', { year })}
        />
        {glance && (
          <LinkRow
            icon={ListChecks}
            title="Trial months"
            hint={glance.words}
            onPress={() => navigation.navigate('TrialMonths')}
          />
        )}
      </RowCard>
      {query.isError && <NotLoaded query={query} />}
      {glance?.isInTrial && <HoursMeter work={work} month={month} />}
    </>
  );
}
