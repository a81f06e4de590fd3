import { formatMinutes, formatWeekdayAndDay } from '@wagelight/core/time/format';
import { zoneName } from '@wagelight/core/time/relative';
import type { Figures } from '@wagelight/core/work/figures';
import type { TimesheetDay, TimesheetSitting } from '@wagelight/core/work/timesheet';
import { noteTimes, sittingRemarks, spanLabel } from '@wagelight/documents/timesheet/wording';
import { RADIUS, SPACE } from '@wagelight/theme/metrics';
import { replaceEqualDeep } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import { Fragment, memo, type ReactElement, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useHourStyle } from '../../store/preferences';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { spellOutDurations } from '../../ui/speech';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { FigureLine } from './FigureLine';

function PayRemark({ figures: { worked, overtime, billed } }: { figures: Figures }): ReactNode {
  if (overtime.seconds === 0 && billed.seconds === worked.seconds) return null;
  return (
    <Text variant="small" ink="primary">
      {overtime.seconds > 0
        ? `${formatMinutes(overtime.minutes)} of it is overtime`
        : `Billed as ${formatMinutes(billed.minutes)}`}
    </Text>
  );
}

/** A sheet is built anew on each tick, so its parts are compared by what they hold. */
const isUnchanged = (before: object, after: object): boolean =>
  replaceEqualDeep(before, after) === before;

const SittingLines = memo(function SittingLines({
  sitting,
  withZones,
}: {
  sitting: TimesheetSitting;
  withZones: boolean;
}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const hourStyle = useHourStyle();
  const { zone } = sitting;
  const remarks = [
    ...(withZones ? [zoneName(zone)] : []),
    ...sittingRemarks(sitting),
    ...(sitting.byHand ? ['changed by hand'] : []),
  ];

  return (
    <Tappable
      accessibilityHint="Opens the sitting for editing"
      onPress={() => navigation.navigate('Sitting', { sittingId: sitting.id })}
      style={styles.sitting}
    >
      <FigureLine
        title={spanLabel(sitting, zone, hourStyle)}
        icon={Pencil}
        figures={sitting.figures}
        variant="small"
        ink="muted"
      />
      {remarks.length > 0 && (
        <Text
          variant="caption"
          ink="muted"
          role="note"
          aria-label={spellOutDurations(remarks.join(', '))}
        >
          {remarks.join(' · ')}
        </Text>
      )}
      <Column gap="xs" style={styles.tasks}>
        {sitting.tasks.map(task => (
          <Fragment key={task.id}>
            <FigureLine title={task.name} figures={task.figures} />
            <PayRemark figures={task.figures} />
            {task.notes.map(note => (
              <Column key={note.id} style={styles.note}>
                <Text variant="small">{note.text}</Text>
                <Text variant="small" ink="muted">
                  {noteTimes(note, zone, hourStyle)}
                  {note.hours && ` · ${formatMinutes(note.hours.minutes)}`}
                </Text>
              </Column>
            ))}
          </Fragment>
        ))}
      </Column>
    </Tappable>
  );
}, isUnchanged);

/** Memoized, so that a running clock redraws only its own day. */
export const DayCard = memo(function DayCard({
  day,
  withZones,
}: {
  day: TimesheetDay;
  withZones: boolean;
}): ReactElement {
  return (
    <Card>
      <FigureLine title={formatWeekdayAndDay(day.day)} figures={day.figures} weight="bold" />
      {day.sittings.map(sitting => (
        <SittingLines key={sitting.id} sitting={sitting} withZones={withZones} />
      ))}
    </Card>
  );
}, isUnchanged);

const useStyles = themedStyles(colors => ({
  sitting: { gap: SPACE.xs },
  tasks: { paddingLeft: SPACE.md, borderLeftWidth: 2, borderLeftColor: colors.border },
  note: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.page,
  },
}));
