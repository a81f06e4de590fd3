import { clearChat } from '@wagelight/record/coach/questions';
import { useRun } from '../../../data/useRun';
import { confirm } from '../../../store/questions';

export function useClearChat(): () => Promise<void> {
  const run = useRun();
  return async () => {
    const isSure = await confirm({
      title: 'Clear the chat?',
      message:
        'Every question and answer on this phone will be deleted, queued ones too. This does not delete anything that your provider has kept.',
      label: 'Clear',
      destructive: true,
    });
    if (isSure) await run(clearChat, null);
  };
}
