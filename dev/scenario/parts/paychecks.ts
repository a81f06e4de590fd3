import { amountField } from '@wagelight/core/money/typed';
import { REPORT_METHODS } from '@wagelight/core/paychecks/reported';
import { dayField, monthField } from '@wagelight/core/time/calendar';
import { keepReport } from '@wagelight/documents/wageReport/keep';
import { savePaycheck } from '@wagelight/record/paychecks/paychecks';
import { readWageSource } from '@wagelight/record/paychecks/readWageSource';
import { logReport } from '@wagelight/record/paychecks/reports';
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

const report = z.strictObject({
  firstMonth: monthField,
  lastMonth: monthField.optional(),
  client: z.string().optional(),
  reportedOn: dayField,
  method: z.enum(REPORT_METHODS),
  recipient: z.string(),
  receipt: z.string().default(''),
});

export const paychecksPart = definePart(
  { paychecks: z.array(paycheck).default([]), reports: z.array(report).default([]) },
  async (tx, { paychecks, reports }, at) => {
    const clients = await readClients(tx);
    await enterEach('paychecks', paychecks, ({ client, ...entry }) =>
      savePaycheck(tx, { ...entry, clientId: clientNamed(clients, client).id }),
    );
    await enterEach(
      'reports',
      reports,
      async ({ client, firstMonth, lastMonth = firstMonth, ...details }) => {
        const clientId = client === undefined ? null : clientNamed(clients, client).id;
        const kept = keepReport(await readWageSource(tx, { firstMonth, lastMonth, clientId }), at);
        await logReport(tx, { ...details, kept }, at);
      },
    );
  },
);
