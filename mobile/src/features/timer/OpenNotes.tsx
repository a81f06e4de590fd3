import { formatTime } from '@wagelight/core/time/format';
import type { Sitting } from '@wagelight/core/work/sitting';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useHourStyle } from '../../store/preferences';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';

export function OpenNotes({
  sitting: { id: sittingId, zone, notes },
}: {
  sitting: Sitting;
}): ReactNode {
  const navigation = useAppNavigation();
  const hourStyle = useHourStyle();
  const open = notes.filter(note => note.end === null);
  if (open.length === 0) return null;

  return (
    <RowCard>
      {open.map(({ id, start, text, isPrivate }) => (
        <LinkRow
          key={id}
          icon={PenLine}
          title={text}
          titleLines={2}
          hint={`Note open since ${formatTime(start, zone, hourStyle)}`}
          onPress={() =>
            navigation.navigate('Note', { note: { id, sittingId, start, text, isPrivate }, zone })
          }
        />
      ))}
    </RowCard>
  );
}
