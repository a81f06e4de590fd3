import { newId } from '@wagelight/core/id';
import { OUTGOING_SCHEMAS } from '@wagelight/core/month/outgoings';
import { reachOfChange } from '@wagelight/core/month/words';
import { readChangeMonths, removeOutgoing, saveOutgoing } from '@wagelight/record/month/outgoings';
import { useState, type ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useRun } from '../../data/useRun';
import type { ScreenProps } from '../../navigation/routes';
import { FormNumber, FormText } from '../../ui/form/fields';
import { FormSheet } from '../../ui/form/FormSheet';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { Text } from '../../ui/Text';
import { OUTGOING_KINDS } from './outgoingKinds';
import { RemoveButton } from './RemoveButton';

export function OutgoingSheet({ route }: ScreenProps<'EditOutgoing'>): ReactElement {
  const { kind, month: from, outgoing } = route.params;
  const { example, valueLabel, toTyped } = OUTGOING_KINDS[kind];
  const run = useRun();
  const [id] = useState(() => outgoing?.id ?? newId());
  const { data: changes = [] } = useRecordQuery(readChangeMonths, kind, id);
  const reach = reachOfChange(from, changes);
  const form = useSaveForm({
    schema: OUTGOING_SCHEMAS[kind],
    initial: { label: outgoing?.label ?? '', value: outgoing ? toTyped(outgoing.value) : '' },
    save: values => run(saveOutgoing, { kind, id, from, ...values }),
  });

  return (
    <FormSheet title={`${outgoing ? 'Edit' : 'New'} ${kind}`} form={form} showsMoney>
      <FormText
        form={form}
        name="label"
        next="value"
        label="Name"
        placeholder={`Such as ${example}`}
        autoFocus={!outgoing}
      />
      <FormNumber form={form} name="value" label={valueLabel} />
      <Text variant="small" ink="muted">
        Applies {reach}. Earlier months stay as they are.
      </Text>
      {outgoing && (
        <RemoveButton
          noun={kind}
          name={outgoing.label}
          reach={reach}
          remove={() => run(removeOutgoing, { kind, from, ...outgoing }).then(form.leave)}
        />
      )}
    </FormSheet>
  );
}
