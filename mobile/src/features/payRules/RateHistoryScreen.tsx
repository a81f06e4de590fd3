import { formatDate } from '@wagelight/core/time/format';
import { readClient } from '@wagelight/record/work/readClients';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Page } from '../../ui/Page';
import { Section } from '../../ui/Section';
import { perHour } from '../clients/rateWords';

export function RateHistoryScreen({ route }: ScreenProps<'RateHistory'>): ReactElement {
  const navigation = useAppNavigation();
  const query = useRecordQuery(readClient, route.params.clientId);
  const client = query.data;
  return (
    <Page
      title="Rate history"
      showsMoney
      footer={
        client && (
          <Button
            label="Add a rate"
            icon={Plus}
            onPress={() => navigation.navigate('Rate', { client, rate: null })}
          />
        )
      }
    >
      <Loaded query={query}>
        {() =>
          client && (
            <Section
              title={client.name}
              note="A sitting is paid at the rate on the day it began. Each rate lasts until the next."
            >
              <RowCard>
                {client.rates.map((rate, index) => (
                  <LinkRow
                    key={rate.from}
                    title={perHour(rate.hourly)}
                    aside={index === 0 ? 'From the start' : `From ${formatDate(rate.from)}`}
                    onPress={() => navigation.navigate('Rate', { client, rate })}
                  />
                ))}
              </RowCard>
            </Section>
          )
        }
      </Loaded>
    </Page>
  );
}
