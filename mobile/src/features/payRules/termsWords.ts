import { ALL_TIME, MONDAY } from '@wagelight/core/time/calendar';
import { formatDate, speakDuration, weekdayName } from '@wagelight/core/time/format';
import type { Client } from '@wagelight/core/work/client';
import { latestTerms, termsBegan } from '@wagelight/core/work/payTerms';

/** "Employer · overtime after 40 hours", or what can be set if nothing is. */
export function describeTerms(client: Client): string {
  const { overtime, incrementMinutes } = latestTerms(client);
  const began = termsBegan(client);
  const since = began === ALL_TIME.from ? '' : ` from ${formatDate(began)}`;
  const terms = [
    client.kind && { employee: 'Employer', 'self-employed': 'Customer' }[client.kind],
    overtime && `overtime after ${speakDuration(overtime.weeklySeconds)}${since}`,
    incrementMinutes && `billed in ${incrementMinutes}-minute steps${since}`,
    client.weekStartsOn !== MONDAY && `${weekdayName(client.weekStartsOn)} starts the week`,
  ];
  return terms.filter(Boolean).join(' · ') || 'Overtime, billing increment, first day of the week';
}
