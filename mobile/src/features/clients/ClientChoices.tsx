import type { Id } from '@wagelight/core/id';
import { readClients } from '@wagelight/record/work/readClients';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRecordQuery } from '../../data/useRecordQuery';
import { RowCard } from '../../ui/Card';
import { ChoiceRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';

interface ClientChoicesProps {
  chosenId: Id | null;
  onChoose: (id: Id) => unknown;
  withArchived?: boolean;
}

export function ClientChoices({
  chosenId,
  onChoose,
  withArchived = false,
}: ClientChoicesProps): ReactElement {
  return (
    <Loaded query={useRecordQuery(readClients)}>
      {clients => (
        <View role="radiogroup" aria-label="Client">
          <RowCard>
            {[
              ...clients.filter(client => !client.archived),
              ...clients.filter(client => client.archived && withArchived),
            ].map(({ id, name, archived }) => (
              <ChoiceRow
                key={id}
                title={name}
                hint={archived ? 'Archived' : undefined}
                chosen={id === chosenId}
                onPress={() => onChoose(id)}
              />
            ))}
          </RowCard>
        </View>
      )}
    </Loaded>
  );
}
