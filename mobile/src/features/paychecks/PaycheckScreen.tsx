import { readPayers } from '@wagelight/record/paychecks/readPayers';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/liveClock';
import { NotLoaded } from '../../ui/Loaded';
import { Page } from '../../ui/Page';
import { NoClients } from '../clients/NoClients';
import { PaycheckForm } from './PaycheckForm';

export function PaycheckScreen({ route }: ScreenProps<'Paycheck'>): ReactElement {
  const { paycheck } = route.params;
  const query = useRecordQuery(readPayers, useToday());
  const payers = query.data;
  const title = paycheck ? 'Paycheck' : 'Log a paycheck';
  if (payers?.length) return <PaycheckForm title={title} paycheck={paycheck} payers={payers} />;
  return <Page title={title}>{payers ? <NoClients /> : <NotLoaded query={query} />}</Page>;
}
