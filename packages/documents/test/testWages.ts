import { savePaycheck } from '@wagelight/record/paychecks/paychecks';
import { readWageSource } from '@wagelight/record/paychecks/readWageSource';
import { setWorkerName } from '@wagelight/record/work/profile';
import { testRecord } from '../../record/test/testRecord';
import { keepReport } from '../src/wageReport/keep';

/** Four hours in January at $20, and a $700 paycheck for a period that runs into February. */
export async function testWages(clientName = 'Elm Care') {
  const t = await testRecord({ now: '2027-03-03 09:00' });
  const clientId = await t.addClient('20', clientName);
  const pay = changes =>
    t.run(savePaycheck, {
      clientId,
      payDate: '2027-02-12',
      gross: '700',
      net: '640',
      periodStart: '2027-01-24',
      periodEnd: '2027-02-06',
      ...changes,
    });
  await t.run(setWorkerName, 'Test Worker');
  return {
    ...t,
    clientId,
    pay,
    paycheckId: await pay(),
    sittingId: await t.addSitting(clientId, ['2027-01-25 09:00', '2027-01-25 13:00']),
    async keep(firstMonth, lastMonth = firstMonth, only = null) {
      return keepReport(
        await t.read(readWageSource, { firstMonth, lastMonth, clientId: only }),
        t.phone,
      );
    },
  };
}
