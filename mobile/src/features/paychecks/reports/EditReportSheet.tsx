import { reportDetailsSchema } from '@wagelight/core/paychecks/reported';
import { editReportDetails } from '@wagelight/record/paychecks/reports';
import type { ReactElement } from 'react';
import { useRun } from '../../../data/useRun';
import type { ScreenProps } from '../../../navigation/routes';
import { FormSheet } from '../../../ui/form/FormSheet';
import { useSaveForm } from '../../../ui/form/useSaveForm';
import { ReportFields } from './ReportFields';

export function EditReportSheet({ route }: ScreenProps<'EditReport'>): ReactElement {
  const { id, reportedOn, method, recipient, receipt } = route.params.report;
  const run = useRun();
  const form = useSaveForm({
    schema: reportDetailsSchema,
    initial: { reportedOn, method, recipient, receipt },
    save: details => run(editReportDetails, { id, ...details }),
  });
  return (
    <FormSheet title="Edit details" form={form}>
      <ReportFields form={form} />
    </FormSheet>
  );
}
