import { rateOn, type Client } from '@wagelight/core/work/client';
import { readClients } from '@wagelight/record/work/readClients';
import Archive from 'lucide-react-native/icons/archive';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useToday } from '../../store/liveClock';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Page } from '../../ui/Page';
import { Section } from '../../ui/Section';
import { NoClients } from './NoClients';
import { perHour } from './rateWords';

function ClientRows({ clients }: { clients: Client[] }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <RowCard>
      {clients.map(client => (
        <LinkRow
          key={client.id}
          icon={client.archived ? Archive : Briefcase}
          tone={client.archived ? 'neutral' : 'primary'}
          title={client.name}
          hint={perHour(rateOn(client, today))}
          onPress={() => navigation.navigate('Client', { clientId: client.id })}
        />
      ))}
    </RowCard>
  );
}

function ClientLists({ clients }: { clients: Client[] }): ReactElement {
  const active = clients.filter(client => !client.archived);
  const archived = clients.filter(client => client.archived);
  return (
    <>
      {active.length > 0 && <ClientRows clients={active} />}
      {archived.length > 0 && (
        <Section title="Archived" note="Their time still counts in every total and report.">
          <ClientRows clients={archived} />
        </Section>
      )}
    </>
  );
}

export function ClientsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = useRecordQuery(readClients);
  const hasClients = Boolean(query.data?.length);
  return (
    <Page
      title="Clients"
      showsMoney={hasClients}
      footer={
        hasClients && (
          <Button
            label="Add a client"
            icon={Plus}
            onPress={() => navigation.navigate('NewClient', {})}
          />
        )
      }
    >
      <Loaded query={query}>
        {clients => (hasClients ? <ClientLists clients={clients} /> : <NoClients />)}
      </Loaded>
    </Page>
  );
}
