import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useClose } from '../../navigation/useAppNavigation';
import { Sheet } from '../../ui/Sheet';
import { ClientChoices } from '../clients/ClientChoices';
import { useTimesheetChoice } from './choice';

export function TimesheetClientSheet({ route }: ScreenProps<'TimesheetClient'>): ReactElement {
  const close = useClose();
  return (
    <Sheet title="Choose a client">
      <ClientChoices
        withArchived
        chosenId={route.params.chosenId}
        onChoose={clientId => {
          useTimesheetChoice.setState({ clientId });
          close();
        }}
      />
    </Sheet>
  );
}
