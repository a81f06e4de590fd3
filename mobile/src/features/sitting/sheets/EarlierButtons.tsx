import { minutesEarlier, type Edge } from '@wagelight/core/editing/picked';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/form/Field';
import { Row } from '../../../ui/layout';
import type { TimesForm } from './useTimesForm';

const MINUTES = [5, 15, 30];

/** One tap for the usual lapses, counted from the time that the form opened with. */
export function EarlierButtons({ form, plan, edge }: TimesForm & { edge: Edge }): ReactElement {
  return (
    <Field label="Earlier by">
      <Row wrap>
        {MINUTES.map(minutes => (
          <Button
            key={minutes}
            label={`${minutes} min`}
            spoken={`${minutes} minutes earlier`}
            fill="tinted"
            onPress={() => {
              form.clearErrors();
              form.setValue(edge, minutesEarlier(plan, edge, minutes), { shouldDirty: true });
            }}
          />
        ))}
      </Row>
    </Field>
  );
}
