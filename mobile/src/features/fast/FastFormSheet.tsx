import type { ComponentProps, ReactElement } from 'react';
import { FormSheet } from '../../ui/form/FormSheet';

/** A form in fasting's indigo, which can never carry the estimate footer. */
export function FastFormSheet(
  props: Omit<ComponentProps<typeof FormSheet>, 'showsMoney' | 'tone'>,
): ReactElement {
  return <FormSheet tone="info" {...props} />;
}
