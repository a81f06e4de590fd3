import { correctedFast, correctionForm, correctionOf } from '@wagelight/core/fasting/correction';
import { needsCaution } from '@wagelight/core/fasting/fast';
import { zoneName } from '@wagelight/core/time/relative';
import { correctFast, deleteFast } from '@wagelight/record/fasting/fasts';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useRun } from '../../../data/useRun';
import type { ScreenProps } from '../../../navigation/routes';
import { useLiveClock } from '../../../store/liveClock';
import { useHourStyle } from '../../../store/preferences';
import { RowCard } from '../../../ui/Card';
import { FormBox, FormNumber } from '../../../ui/form/fields';
import { useSaveForm } from '../../../ui/form/useSaveForm';
import { WallTimeBox } from '../../../ui/form/WhenBoxes';
import { SwitchRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { DeleteButton } from '../DeleteButton';
import { FastFormSheet } from '../FastFormSheet';
import { confirmCaution } from './caution';

export function EditFastSheet({ route }: ScreenProps<'EditFast'>): ReactElement {
  const { fast, isLatest } = route.params;
  const run = useRun();
  const hourStyle = useHourStyle();
  const [{ now, zone }] = useState(useLiveClock.getState);

  const form = useSaveForm({
    schema: correctionForm,
    initial: correctionOf(fast, now),
    async save(values) {
      const corrected = correctedFast(fast, values, { now, hourStyle });
      const isAgreed =
        !needsCaution(corrected.goalHours, fast.goalHours) ||
        (await confirmCaution(`Set ${corrected.goalHours}-hour goal`));
      if (isAgreed) await run(correctFast, corrected);
      return isAgreed;
    },
  });
  const { value: isGoing, onChange: setGoing } = useController({
    control: form.control,
    name: 'isGoing',
  }).field;
  const zoneHint = zone === fast.zone ? undefined : `In ${zoneName(fast.zone)}.`;

  return (
    <FastFormSheet title="Edit fast" form={form}>
      {now < fast.start && (
        <Notice
          tone="warning"
          message="Your phone’s clock has been set back since this fast began, so its length is not known. Enter the real times."
        />
      )}
      <FormNumber form={form} name="goalHours" label="Goal in hours" inputMode="numeric" />
      <FormBox form={form} name="start" box={WallTimeBox} label="Start" hint={zoneHint} />
      {isLatest && (
        <RowCard>
          <SwitchRow
            title="Still fasting"
            hint="The clock runs until the goal"
            isOn={isGoing}
            onChange={setGoing}
          />
        </RowCard>
      )}
      {!isGoing && <FormBox form={form} name="end" box={WallTimeBox} label="End" hint={zoneHint} />}
      <DeleteButton
        noun="fast"
        message="What you wrote during it stays in your journal."
        onDelete={() => run(deleteFast, fast.id).then(form.leave)}
      />
    </FastFormSheet>
  );
}
