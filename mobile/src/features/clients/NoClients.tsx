import { readClients } from '@wagelight/record/work/readClients';
import Archive from 'lucide-react-native/icons/archive';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Loaded } from '../../ui/Loaded';
import { Placeholder } from '../../ui/Placeholder';

export function NoClients(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Loaded query={useRecordQuery(readClients)}>
      {clients =>
        clients.some(client => client.archived) ? (
          <Placeholder
            icon={Archive}
            title="All your clients are archived"
            message="Bring one back, or add a new one, to start the clock."
            action={{ label: 'Open Clients', onPress: () => navigation.navigate('Clients') }}
          />
        ) : (
          <Placeholder
            icon={Briefcase}
            title="No clients yet"
            message="A client is whoever pays you: an employer or a customer. All it takes is a name and an hourly rate."
            action={{
              label: 'Add a client',
              icon: Plus,
              onPress: () => navigation.navigate('NewClient', {}),
            }}
          />
        )
      }
    </Loaded>
  );
}
