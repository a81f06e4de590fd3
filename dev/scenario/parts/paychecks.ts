import { amountField } from '@wagelight/core/money/typed';
import { dayField } from '@wagelight/core/time/calendar';
import { savePaycheck } from '@wagelight/record/paychecks/paychecks';
import { readClients } from '@wagelight/record/work/readClients';
import { z } from 'zod';
import { clientNamed } from '../clientNamed';
import { numberOrText } from '../fields';
import { definePart, enterEach } from '../part';

const paycheck = z.strictObject({
  client: z.string(),
  payDate: dayField,
  gross: numberOrText(amountField),
  net: numberOrText(amountField),
  periodStart: dayField,
  periodEnd: dayField,
});

export const paychecksPart = definePart(
  { paychecks: z.array(paycheck).default([]) },
  async (tx, { paychecks }) => {
    const clients = await readClients(tx);
    await enterEach('paychecks', paychecks, ({ client, ...entry }) =>
      savePaycheck(tx, { ...entry, clientId: clientNamed(clients, client).id }),
    );
  },
);
