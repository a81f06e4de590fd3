import type { Client } from '@wagelight/core/work/client';
import { deleteClient } from '@wagelight/record/work/clients';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useRun } from '../../data/useRun';
import { useClose } from '../../navigation/useAppNavigation';
import { confirm } from '../../store/questions';
import { LinkRow } from '../../ui/ListRow';

export function DeleteClientRow({ client }: { client: Client }): ReactElement {
  const close = useClose();
  const run = useRun();
  const remove = async (): Promise<void> => {
    const message = 'All of this client’s sittings, notes and tasks will go too.';
    if (
      !(await confirm({
        title: `Delete ${client.name}?`,
        message,
        label: 'Delete',
        destructive: true,
      }))
    )
      return;
    await run(deleteClient, client.id);
    close();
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
