import { describeHoldings, type ClientHoldings } from '@wagelight/core/copies/clientHoldings';
import { SAFETY_PROMISE } from '@wagelight/core/copies/retention';
import type { Client } from '@wagelight/core/work/client';
import { readClientHoldings } from '@wagelight/record/snapshot/readClientHoldings';
import { withSafetyCopy } from '@wagelight/record/snapshot/safetyCopies';
import { archiveClient, deleteClient } from '@wagelight/record/work/clients';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useRecord } from '../../data/recordContext';
import { useRun } from '../../data/useRun';
import { useClose } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/context';
import { ask, type Question } from '../../store/questions';
import { showToast } from '../../store/toasts';
import { LinkRow } from '../../ui/ListRow';

function questionFor(client: Client, holdings: ClientHoldings): Question<'archive' | 'delete'> {
  const loss = describeHoldings(holdings);
  const offersArchive = loss !== null && !client.archived && holdings.running === 0;
  const paragraphs = [
    loss === null
      ? 'No time or pay is recorded for this client. Its rates and tasks will go.'
      : `This also deletes ${loss}. Your timesheets, monthly totals and new wage reports will no longer count them.`,
    holdings.running > 0 &&
      'The clock is running for this client, and that time will go too. To archive the client instead, stop the clock first.',
    holdings.reports > 0 &&
      'Wage reports that you have logged keep their copies, with this client’s name and pay.',
    offersArchive && 'Archiving hides the client from the Timer and keeps everything.',
    SAFETY_PROMISE,
  ];
  const remove = { answer: 'delete', label: 'Delete', destructive: true } as const;
  return {
    title: `Delete ${client.name}?`,
    message: paragraphs.filter(Boolean).join('\n\n'),
    choices: offersArchive ? [{ answer: 'archive', label: 'Archive instead' }, remove] : [remove],
  };
}

export function DeleteClientRow({ client }: { client: Client }): ReactElement {
  const { device, safetyCopies } = useServices();
  const record = useRecord();
  const close = useClose();
  const run = useRun();

  const remove = async (): Promise<void> => {
    const holdings = await record.read(readClientHoldings, client.id, device.now());
    const answer = await ask(questionFor(client, holdings));
    if (answer === 'archive') {
      await run(archiveClient, { id: client.id, archived: true });
      showToast({ tone: 'success', message: `${client.name} was archived.` });
    } else if (answer === 'delete') {
      await run(withSafetyCopy(safetyCopies, 'deletion', deleteClient), client.id);
      close();
      showToast({
        tone: 'success',
        message: `${client.name} was deleted. Restore, in Settings, can bring it back.`,
      });
    }
  };

  return (
    <LinkRow
      icon={Trash}
      tone="danger"
      title="Delete client"
      trailingIcon={null}
      onPress={remove}
    />
  );
}
