import { totalOf } from '@wagelight/core/month/outgoings';
import { formatMonth } from '@wagelight/core/time/format';
import { readOutgoings } from '@wagelight/record/month/outgoings';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { InfoRow, LinkRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Page } from '../../ui/Page';
import { Placeholder } from '../../ui/Placeholder';
import { Section } from '../../ui/Section';
import { OUTGOING_KINDS } from './outgoingKinds';

export function OutgoingsScreen({ route }: ScreenProps<'Outgoings'>): ReactElement {
  const { kind, month } = route.params;
  const { title, icon, about, format } = OUTGOING_KINDS[kind];
  const navigation = useAppNavigation();
  const query = useRecordQuery(readOutgoings, kind, month);

  return (
    <Page
      title={title}
      showsMoney
      footer={
        <Button
          label={`Add a ${kind}`}
          icon={Plus}
          onPress={() => navigation.navigate('EditOutgoing', { kind, month })}
        />
      }
    >
      <Loaded query={query}>
        {outgoings =>
          outgoings.length === 0 ? (
            <Placeholder
              icon={icon}
              title={`No ${kind}s in ${formatMonth(month)}`}
              message={about}
            />
          ) : (
            <Section title={formatMonth(month)} note={about}>
              <RowCard>
                {outgoings.map(outgoing => (
                  <LinkRow
                    key={outgoing.id}
                    title={outgoing.label}
                    value={format(outgoing.value)}
                    onPress={() => navigation.navigate('EditOutgoing', { kind, month, outgoing })}
                  />
                ))}
              </RowCard>
              <RowCard>
                <InfoRow icon={icon} title="Total" value={format(totalOf(outgoings))} />
              </RowCard>
            </Section>
          )
        }
      </Loaded>
    </Page>
  );
}
