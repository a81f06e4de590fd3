import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation, useClose } from '../../navigation/useAppNavigation';
import { chooseClient } from '../../store/timerChoice';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { ClientChoices } from '../clients/ClientChoices';

export function TimerClientSheet({ route }: ScreenProps<'TimerClient'>): ReactElement {
  const navigation = useAppNavigation();
  const close = useClose();
  return (
    <Sheet
      title="Choose a client"
      footer={
        <Row wrap>
          <Button
            label="Manage clients"
            fill="outline"
            grow
            onPress={() => navigation.replace('Clients')}
          />
          <Button
            label="Add a client"
            icon={Plus}
            grow
            onPress={() => navigation.replace('NewClient', { then: 'show' })}
          />
        </Row>
      }
    >
      <ClientChoices
        chosenId={route.params.chosenId}
        onChoose={id => {
          chooseClient(id);
          close();
        }}
      />
    </Sheet>
  );
}
