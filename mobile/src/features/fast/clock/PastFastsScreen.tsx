import type { Fast } from '@wagelight/core/fasting/fast';
import { summarizeFast } from '@wagelight/core/fasting/words';
import { readFasts } from '@wagelight/record/fasting/readFasts';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo, type ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useLiveWords } from '../../../store/useLive';
import { RowCard } from '../../../ui/Card';
import { LinkRow } from '../../../ui/ListRow';
import { Page } from '../../../ui/Page';
import { Placeholder } from '../../../ui/Placeholder';
import { PagedList } from '../PagedList';

const FastRow = memo(function FastRow(row: { fast: Fast; isLatest: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { started, stateName, length } = useLiveWords(at => summarizeFast(row.fast, at));
  return (
    <RowCard>
      <LinkRow
        title={started}
        hint={`${stateName} · ${length}`}
        spokenAction="edit"
        onPress={() => navigation.navigate('EditFast', row)}
      />
    </RowCard>
  );
});

export function PastFastsScreen(): ReactElement {
  return (
    <Page title="Past fasts" isList>
      <PagedList
        read={readFasts}
        renderItem={({ item, index }) => <FastRow fast={item} isLatest={index === 0} />}
        empty={
          <Placeholder
            icon={Hourglass}
            tone="info"
            title="No fasts yet"
            message="Start one on the Fast tab. You can correct its times here afterward."
          />
        }
      />
    </Page>
  );
}
