import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../ui/Button';
import type { FormSheet } from '../../ui/form/FormSheet';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';

/** A form in fasting's indigo, which can never carry the estimate footer. */
export function FastFormSheet({
  form: { problem, submit },
  saveLabel = 'Save',
  ...sheet
}: Omit<ComponentProps<typeof FormSheet>, 'showsMoney'>): ReactElement {
  const footer = (
    <>
      {problem !== undefined && <Notice tone="danger" message={problem} />}
      <Button label={saveLabel} tone="info" onPress={submit} />
    </>
  );
  return <Sheet footer={footer} {...sheet} />;
}
