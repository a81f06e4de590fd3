import { newId } from '@wagelight/core/id';
import { dayOf } from '@wagelight/core/time/zone';
import type { Sitting } from '@wagelight/core/work/sitting';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLiveWords } from '../../store/useLive';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { spanWords } from './spanWords';

export function SittingNotes({ sitting }: { sitting: Sitting }): ReactElement {
  const { zone, start } = sitting;
  const navigation = useAppNavigation();
  const notes = useLiveWords(at =>
    sitting.notes.map(note => ({
      ...note,
      times: spanWords(note, zone, dayOf(start, zone), { ...at, zone }),
    })),
  );
  return (
    <Section title="Notes">
      <RowCard>
        {notes.map(({ id, text, times, isPrivate }) => (
          <LinkRow
            key={id}
            icon={isPrivate ? Lock : PenLine}
            title={text}
            titleLines={3}
            hint={isPrivate ? `${times} · Private` : times}
            onPress={() => navigation.navigate('SittingNote', { sitting, noteId: id })}
          />
        ))}
        <LinkRow
          title="Add a note"
          trailingIcon={Plus}
          onPress={() => navigation.navigate('SittingNote', { sitting, noteId: newId() })}
        />
      </RowCard>
    </Section>
  );
}
