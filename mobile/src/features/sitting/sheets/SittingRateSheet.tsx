import { formatPlainAmount } from '@wagelight/core/money/format';
import { rateField } from '@wagelight/core/money/typed';
import type { ReactElement } from 'react';
import { z } from 'zod';
import type { ScreenProps } from '../../../navigation/routes';
import { Button } from '../../../ui/Button';
import { FormNumber } from '../../../ui/form/fields';
import { FormSheet } from '../../../ui/form/FormSheet';
import { useSaveForm } from '../../../ui/form/useSaveForm';
import { perHour } from '../../clients/rateWords';
import { useCorrect } from '../useCorrect';

const schema = z.object({ hourly: rateField });

export function SittingRateSheet({ route }: ScreenProps<'SittingRate'>): ReactElement {
  const { sitting, usualRate } = route.params;
  const correct = useCorrect();
  const setRate = (hourly: string | null): Promise<void> =>
    correct({ kind: 'rate', sittingId: sitting.id, hourly });
  const form = useSaveForm({
    schema,
    initial: { hourly: formatPlainAmount(sitting.ownRate ?? usualRate) },
    // Saving the usual rate untouched must not cut the sitting off from a backdated raise.
    save: ({ hourly }) => setRate(sitting.ownRate === null && hourly === usualRate ? null : hourly),
  });

  return (
    <FormSheet title="Rate for this sitting" form={form} showsMoney>
      <FormNumber
        form={form}
        name="hourly"
        label="Hourly rate"
        hint={`For a holiday or night shift. The usual rate is ${perHour(usualRate)}.`}
        autoFocus
      />
      {sitting.ownRate !== null && (
        <Button
          label="Use the usual rate"
          fill="outline"
          onPress={() => setRate(null).then(form.leave)}
        />
      )}
    </FormSheet>
  );
}
