import type { Tone } from '@wagelight/theme/colors';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';

interface FormSheetProps {
  title: string;
  form: { submit: () => Promise<void>; problem: string | undefined };
  children: ReactNode;
  saveLabel?: string;
  tone?: Tone;
  showsMoney?: boolean;
}

/** A form's Save button, under the reason it was refused. */
export function FormFooter({
  form,
  saveLabel = 'Save',
  tone,
}: Pick<FormSheetProps, 'form' | 'saveLabel' | 'tone'>): ReactElement {
  return (
    <>
      {form.problem !== undefined && <Notice tone="danger" message={form.problem} />}
      <Button label={saveLabel} tone={tone} onPress={form.submit} />
    </>
  );
}

export function FormSheet({ form, saveLabel, tone, ...sheet }: FormSheetProps): ReactElement {
  return <Sheet footer={<FormFooter form={form} saveLabel={saveLabel} tone={tone} />} {...sheet} />;
}
