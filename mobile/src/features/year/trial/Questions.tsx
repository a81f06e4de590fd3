import { yearOf } from '@wagelight/core/time/calendar';
import type { TrialMonth } from '@wagelight/core/trial/month';
import type { Client, ClientKind } from '@wagelight/core/work/client';
import { setPayTerms } from '@wagelight/record/work/payRules';
import type { ReactNode } from 'react';
import { useRun } from '../../../data/useRun';
import { showToast } from '../../../store/toasts';
import { Notice } from '../../../ui/Notice';
import { MissingFigure } from '../../month/MissingFigure';

const KINDS: { kind: ClientKind; label: string; noun: string }[] = [
  { kind: 'employee', label: 'Employer', noun: 'an employer' },
  { kind: 'self-employed', label: 'Customer', noun: 'a customer' },
];

/** Asks about each client that is not yet marked, one at a time. */
export function KindQuestions({ clients }: { clients: Client[] }): ReactNode {
  const run = useRun();
  const client = clients.find(({ kind }) => kind === null);
  return (
    client && (
      <Notice
        tone="primary"
        title={`Is ${client.name} an employer or a customer?`}
        message="An employer has you on its payroll. For a customer you are self-employed, and more than 80 hours of that may use a trial month. Until you say, these hours are taken as self-employed."
        actions={KINDS.map(({ kind, label, noun }) => ({
          label,
          spoken: `${label}: ${client.name}`,
          async onPress() {
            await run(setPayTerms, { ...client, kind });
            showToast({
              tone: 'success',
              message: `${client.name} is marked as ${noun}.`,
              action: { label: 'Undo', onPress: () => run(setPayTerms, client) },
            });
          },
        }))}
      />
    )
  );
}

/** Asks for the amount of each of these months' years that the app has none for. */
export function AmountQuestions({ months }: { months: TrialMonth[] }): ReactNode {
  const figures = new Map(months.map(({ month, figure }) => [yearOf(month), figure]));
  return [...figures]
    .filter(([year, figure]) => figure.year !== year)
    .map(([year, figure]) => (
      <MissingFigure
        key={year}
        year={year}
        threshold={{ preset: 'trial-work', amount: figure.amount, borrowedFrom: figure.year }}
      />
    ));
}
