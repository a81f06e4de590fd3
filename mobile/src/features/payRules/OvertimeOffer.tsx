import { memoize } from '@wagelight/core/collections';
import type { Id } from '@wagelight/core/id';
import type { Client } from '@wagelight/core/work/client';
import { isOvertimeLikely } from '@wagelight/core/work/payTerms';
import type { Work } from '@wagelight/core/work/pricing';
import type { Stint } from '@wagelight/core/work/slices';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { defineFlag, useFlag } from '../../store/flags';
import { useLive } from '../../store/useLive';
import { Notice } from '../../ui/Notice';

const declinedFlag = memoize((clientId: Id) =>
  defineFlag(`overtimeDeclined.${clientId}`, z.boolean(), false),
);

function Offer({ client, work }: { client: Client; work: Work<Stint> }): ReactNode {
  const navigation = useAppNavigation();
  const [isDeclined, setDeclined] = useFlag(declinedFlag(client.id));
  const isOffered = useLive(now => !isDeclined && isOvertimeLikely(client, work, now));
  return (
    isOffered && (
      <Notice
        tone="primary"
        title="Do you get overtime?"
        message={`You have worked over 40 hours in one week for ${client.name}. If those hours pay more, your figures here are too low.`}
        actions={[
          {
            label: 'Set up overtime',
            onPress: () => navigation.navigate('PayRules', { client, withOvertime: true }),
          },
          { label: 'No overtime', onPress: () => setDeclined(true) },
        ]}
      />
    )
  );
}

export function OvertimeOffer({ work }: { work: Work<Stint> }): ReactNode {
  return work.clients.map(client => <Offer key={client.id} client={client} work={work} />);
}
