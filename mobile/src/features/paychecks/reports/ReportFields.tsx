import {
  REPORT_METHODS,
  type ReportDetails,
  type ReportEntry,
} from '@wagelight/core/paychecks/reported';
import type { ReactElement } from 'react';
import { ChipChoices } from '../../../ui/form/ChipChoices';
import { FormBox, FormText } from '../../../ui/form/fields';
import type { SaveForm } from '../../../ui/form/useSaveForm';
import { DayBox, type BoxProps } from '../../../ui/form/WhenBoxes';
import { METHOD_NAMES } from './methodNames';

const METHODS = REPORT_METHODS.map(value => ({ value, label: METHOD_NAMES[value] }));

function MethodBox(props: BoxProps<string>): ReactElement {
  return <ChipChoices options={METHODS} {...props} />;
}

export function ReportFields({
  form,
}: {
  form: SaveForm<ReportEntry, ReportDetails>;
}): ReactElement {
  return (
    <>
      <FormBox form={form} name="reportedOn" box={DayBox} label="Date reported" />
      <FormBox form={form} name="method" box={MethodBox} label="How you reported" />
      <FormText
        form={form}
        name="recipient"
        next="receipt"
        label="Reported to"
        hint="The office or the person"
        autoCapitalize="words"
      />
      <FormText
        form={form}
        name="receipt"
        label="Receipt number"
        hint="If you got one. You can add it later."
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
