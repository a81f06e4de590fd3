import type { JournalEntry } from '@wagelight/core/fasting/journal';
import { hasDraft, readJournal } from '@wagelight/record/fasting/readJournal';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, type ReactElement } from 'react';
import { useRecordQuery } from '../../../data/useRecordQuery';
import { RowCard } from '../../../ui/Card';
import { Page } from '../../../ui/Page';
import { Placeholder } from '../../../ui/Placeholder';
import { PagedList } from '../PagedList';
import { AddEntryButton } from './AddEntryButton';
import { EntryRow } from './EntryRow';

const EntryCard = memo(function EntryCard({ entry }: { entry: JournalEntry }): ReactElement {
  return (
    <RowCard>
      <EntryRow entry={entry} lines={8} />
    </RowCard>
  );
});

export function JournalScreen(): ReactElement {
  const { data: isDrafted = false } = useRecordQuery(hasDraft);
  return (
    <Page title="Journal" isList footer={<AddEntryButton hasDraft={isDrafted} />}>
      <PagedList
        read={readJournal}
        renderItem={({ item }) => <EntryCard entry={item} />}
        empty={
          <Placeholder
            icon={NotebookPen}
            tone="info"
            title="No entries yet"
            message="Write how you feel, with or without a fast."
          />
        }
      />
    </Page>
  );
}
