import { partsOf, type Part } from '@wagelight/core/editing/parts';
import { spanSeconds } from '@wagelight/core/time/instant';
import { dayOf } from '@wagelight/core/time/zone';
import { toMinute } from '@wagelight/core/today/totals';
import type { SittingDetails } from '@wagelight/record/editing/readSittingDetails';
import type { ViewStyle } from 'react-native';
import { useLiveWords } from '../../store/useLive';
import { useColors } from '../../ui/theme';
import { spanWords } from './spanWords';

interface Paint {
  ground: ViewStyle;
  ink: string;
}

export interface ShownPart extends Paint {
  part: Part;
  name: string;
  times: string;
  seconds: number;
}

function paint(backgroundColor: string, borderColor: string, ink: string, dashed = false): Paint {
  const borderStyle = dashed ? 'dashed' : 'solid';
  return { ground: { backgroundColor, borderColor, borderWidth: 1, borderStyle }, ink };
}

/** The sitting's tasks and breaks, as the strip and the list both draw them. */
export function useShownParts({ sitting, tasks }: SittingDetails): ShownPart[] {
  const { primary, neutral, warning, outline } = useColors();
  const ofBreak = paint(warning.tint, warning.solid, warning.text, true);
  const ofTasks = [
    paint(primary.solid, primary.solid, primary.onSolid),
    paint(neutral.solid, neutral.solid, neutral.onSolid),
    paint(primary.tint, primary.solid, primary.text),
    paint(neutral.tint, outline, neutral.text),
  ];
  const taskIds = [...new Set(sitting.segments.map(segment => segment.taskId))];
  const day = dayOf(sitting.start, sitting.zone);

  return useLiveWords(at =>
    partsOf(sitting).map(part => {
      const task = tasks.find(({ id }) => id === part.taskId);
      return {
        part,
        name: task?.name ?? 'Break',
        times: spanWords(part, sitting.zone, day, { ...at, zone: sitting.zone }),
        seconds: toMinute(spanSeconds(part, at.now)),
        ...((task && ofTasks[taskIds.indexOf(task.id) % ofTasks.length]) ?? ofBreak),
      };
    }),
  );
}
