import { setOnBreak } from '@wagelight/record/work/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useRun } from '../../data/useRun';
import { Button } from '../../ui/Button';

export function BreakButton({
  isOnBreak,
  grow,
}: {
  isOnBreak: boolean;
  grow?: boolean;
}): ReactElement {
  const run = useRun();
  return (
    <Button
      label={isOnBreak ? 'Resume' : 'Break'}
      icon={isOnBreak ? Play : Coffee}
      fill={isOnBreak ? 'solid' : 'outline'}
      grow={grow}
      onPress={() => run(setOnBreak, !isOnBreak)}
    />
  );
}
