import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { useClose } from '../../../navigation/useAppNavigation';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { ClientChoices } from '../../clients/ClientChoices';
import { useCorrect } from '../useCorrect';

export function SittingClientSheet({ route }: ScreenProps<'SittingClient'>): ReactElement {
  const { sitting } = route.params;
  const close = useClose();
  const correct = useCorrect();
  return (
    <Sheet title="Who was this for?">
      <ClientChoices
        chosenId={sitting.clientId}
        withArchived={sitting.end !== null}
        onChoose={clientId =>
          correct({ kind: 'client', sittingId: sitting.id, clientId }).then(close)
        }
      />
      <Text variant="small" ink="muted">
        Its tasks and notes go with it.{' '}
        {sitting.ownRate === null ? 'It is paid at that client’s rate.' : 'It keeps its own rate.'}
      </Text>
    </Sheet>
  );
}
