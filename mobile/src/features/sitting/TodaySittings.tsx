import { formatDuration } from '@wagelight/core/time/format';
import { sittingShares } from '@wagelight/core/editing/totals';
import type { Id } from '@wagelight/core/id';
import type { Work } from '@wagelight/core/work/pricing';
import { readDaySittings } from '@wagelight/record/editing/readDaySittings';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useToday } from '../../store/liveClock';
import { useLiveWords } from '../../store/useLive';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Section } from '../../ui/Section';
import { spanWords } from './spanWords';
import { RecentUndo } from './UndoButton';

function Rows({ work, likelyClientId }: { work: Work; likelyClientId: Id | null }): ReactElement {
  const navigation = useAppNavigation();
  const day = work.range.from;
  const rows = useLiveWords(at =>
    sittingShares(work, at.now).map(share => ({
      ...share,
      times: spanWords(share, share.zone, day, at),
    })),
  );
  return (
    <RowCard>
      {rows.map(({ id, clientName, times, seconds }) => (
        <LinkRow
          key={id}
          title={clientName}
          hint={times}
          value={formatDuration(seconds)}
          spokenAction="edit"
          onPress={() => navigation.navigate('Sitting', { sittingId: id })}
        />
      ))}
      {likelyClientId !== null && (
        <LinkRow
          title="Add time"
          trailingIcon={Plus}
          onPress={() => navigation.navigate('AddTime', { clientId: likelyClientId, day })}
        />
      )}
    </RowCard>
  );
}

export function TodaySittings(): ReactElement {
  const query = useRecordQuery(readDaySittings, useToday());
  return (
    <Section title="Today’s sittings">
      <Loaded query={query}>{day => <Rows {...day} />}</Loaded>
      <RecentUndo />
    </Section>
  );
}
