import type { Id } from '@wagelight/core/id';
import { HOUR } from '@wagelight/core/time/instant';
import { isCurrent } from '@wagelight/record/editing/undo';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useLive } from '../../store/useLive';
import { Button } from '../../ui/Button';
import { useUndo, useUndoHistory, type UndoEntry } from './undoHistory';

function Offer({ entry }: { entry: UndoEntry }): ReactNode {
  const undo = useUndo();
  return (
    useRecordQuery(isCurrent, entry.change).data && (
      <Button label={`Undo ${entry.name}`} icon={Undo2} fill="tinted" onPress={() => undo(entry)} />
    )
  );
}

/** The latest change to one sitting. Unlike a toast, it waits for the user. */
export function SittingUndo({ sittingId }: { sittingId: Id }): ReactNode {
  const entry = useUndoHistory(({ entries }) =>
    entries.find(({ change }) => change.sittings.some(({ id }) => id === sittingId)),
  );
  return entry && <Offer entry={entry} />;
}

/**
 * The latest change of all, for as long as the user is likely to recall what it was.
 * `editsOnly` leaves out a Stop, for a screen that has no clock.
 */
export function RecentUndo({ editsOnly = false }: { editsOnly?: boolean }): ReactNode {
  const entry = useUndoHistory(({ entries }) => entries[0]);
  const isRecent = useLive(now => entry !== undefined && now - entry.madeAt < HOUR);
  return entry && isRecent && !(editsOnly && entry.isStop) && <Offer entry={entry} />;
}
