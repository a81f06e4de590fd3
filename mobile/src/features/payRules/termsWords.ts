import { MONDAY } from '@wagelight/core/time/calendar';
import { speakDuration, weekdayName } from '@wagelight/core/time/format';
import type { Client } from '@wagelight/core/work/client';
import { latestTerms } from '@wagelight/core/work/payTerms';

/** "Employer · overtime after 40 hours", or what can be set if nothing is. */
export function describeTerms(client: Client): string {
  const { overtime, incrementMinutes } = latestTerms(client);
  const terms = [
    client.kind && { employee: 'Employer', 'self-employed': 'Customer' }[client.kind],
    overtime && `overtime after ${speakDuration(overtime.weeklySeconds)}`,
    incrementMinutes && `billed in ${incrementMinutes}-minute steps`,
    client.weekStartsOn !== MONDAY && `${weekdayName(client.weekStartsOn)} starts the week`,
  ];
  return terms.filter(Boolean).join(' · ') || 'Overtime, billing increment, first day of the week';
}
