import { count } from '@wagelight/core/text';
import { rateOn } from '@wagelight/core/work/client';
import { archiveClient } from '@wagelight/record/work/clients';
import { readClientDetails, type ClientDetails } from '@wagelight/record/work/readClientDetails';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useRun } from '../../data/useRun';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useToday } from '../../store/liveClock';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Page } from '../../ui/Page';
import { Section } from '../../ui/Section';
import { describeTerms } from '../payRules/termsWords';
import { DeleteClientRow } from './DeleteClientRow';
import { perHour } from './rateWords';

function Details({ client, tasks }: ClientDetails): ReactElement {
  const navigation = useAppNavigation();
  const run = useRun();
  const today = useToday();
  return (
    <>
      <RowCard>
        <LinkRow
          icon={Pencil}
          title="Edit name and rate"
          hint={perHour(rateOn(client, today))}
          onPress={() => navigation.navigate('EditClient', { client })}
        />
        <LinkRow
          icon={History}
          title="Rate history"
          hint={count(client.rates.length, 'rate')}
          onPress={() => navigation.navigate('RateHistory', { clientId: client.id })}
        />
        <LinkRow
          icon={SlidersHorizontal}
          title="Pay rules"
          hint={describeTerms(client)}
          onPress={() => navigation.navigate('PayRules', { client })}
        />
      </RowCard>

      <Section title="Tasks">
        <RowCard>
          {tasks.map(task => (
            <LinkRow
              key={task.id}
              title={task.name}
              hint={task.archived ? 'Archived' : undefined}
              onPress={() => navigation.navigate('EditTask', { task })}
            />
          ))}
          <LinkRow
            title="New task"
            trailingIcon={Plus}
            onPress={() => navigation.navigate('NewTask', { clientId: client.id })}
          />
        </RowCard>
      </Section>

      <Section title={client.archived ? 'This client is archived' : 'No longer working for them?'}>
        <RowCard>
          <LinkRow
            icon={client.archived ? ArchiveRestore : Archive}
            title={client.archived ? 'Bring back' : 'Archive'}
            hint={
              client.archived
                ? 'Offer this client on the Timer again'
                : 'Hide from the Timer, and keep every record'
            }
            trailingIcon={null}
            onPress={() => run(archiveClient, { id: client.id, archived: !client.archived })}
          />
          <DeleteClientRow client={client} />
        </RowCard>
      </Section>
    </>
  );
}

export function ClientScreen({ route }: ScreenProps<'Client'>): ReactElement {
  const query = useRecordQuery(readClientDetails, route.params.clientId);
  return (
    <Page title={query.data?.client.name ?? 'Client'} showsMoney>
      <Loaded query={query}>{details => details && <Details {...details} />}</Loaded>
    </Page>
  );
}
