import { switchTask } from '@wagelight/record/work/clock';
import type { Clock } from '@wagelight/record/work/readClock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useRun } from '../../data/useRun';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { chooseTask } from '../../store/timerChoice';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';

/** Past this many, "New task" is only a plus, so that a second line does not hide the threshold. */
const FEW_TASKS = 2;

export function TaskChips({
  clock: { client, running, taskName, taskNames },
}: {
  clock: Clock;
}): ReactElement {
  const navigation = useAppNavigation();
  const run = useRun();
  const pick = (name: string): unknown =>
    running ? run(switchTask, name) : chooseTask(client.id, name);
  const newTask = {
    label: 'New task',
    icon: Plus,
    onPress: (): void =>
      navigation.navigate('NewTask', {
        clientId: client.id,
        forClock: running ? 'running' : 'ready',
      }),
  };

  return (
    <Row wrap centered gap="xs" role="radiogroup" aria-label={running ? 'Switch task' : 'Task'}>
      {taskNames.map(name => (
        <Chip key={name} label={name} chosen={name === taskName} onPress={() => pick(name)} />
      ))}
      {taskNames.length > FEW_TASKS ? <IconButton outlined {...newTask} /> : <Chip {...newTask} />}
    </Row>
  );
}
