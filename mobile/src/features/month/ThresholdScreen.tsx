import { PRESETS } from '@wagelight/content/amounts/presets';
import { NEAR_PERCENT, thresholdIn } from '@wagelight/core/month/threshold';
import { reachOfChange } from '@wagelight/core/month/words';
import { yearOf, type Month } from '@wagelight/core/time/calendar';
import { formatMonth } from '@wagelight/core/time/format';
import {
  readThresholdSetup,
  type ThresholdSetup,
} from '@wagelight/record/month/readThresholdSetup';
import { removeThreshold } from '@wagelight/record/month/writeThreshold';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useRun } from '../../data/useRun';
import type { ScreenProps } from '../../navigation/routes';
import { useAskToNotify } from '../../store/notificationStatus';
import { RowCard } from '../../ui/Card';
import { FormBox, FormNumber, FormText } from '../../ui/form/fields';
import { FormFooter } from '../../ui/form/FormSheet';
import { MonthBox } from '../../ui/form/MonthBox';
import { SwitchRow } from '../../ui/ListRow';
import { NotLoaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { NotificationTrouble } from '../settings/NotificationTrouble';
import { PresetChoices } from './PresetChoices';
import { RemoveButton } from './RemoveButton';
import { RuleLinks } from './RuleLinks';
import { useThresholdForm } from './useThresholdForm';

const TITLE = 'Threshold';

function ThresholdForm({ month, setup }: { month: Month; setup: ThresholdSetup }): ReactElement {
  const { history, firstMonthWorked } = setup;
  const run = useRun();
  const askToNotify = useAskToNotify();
  const { form, choose } = useThresholdForm(month, thresholdIn(history, month));
  const { from, preset, alertAt80 } = form.watch();
  const replaced = thresholdIn(history, from);
  const reach = reachOfChange(
    from,
    history.changes.map(change => change.from),
  );

  const setAlert = (isOn: boolean): void => {
    form.setValue('alertAt80', isOn, { shouldDirty: true });
    if (isOn) void askToNotify();
  };

  return (
    <Page title={TITLE} showsMoney footer={<FormFooter form={form} />}>
      <Text ink="muted">
        Pick a Social Security amount, or your own. Wagelight compares it with each month’s gross
        from all clients.
      </Text>
      <PresetChoices
        figures={history.figures}
        year={yearOf(from)}
        chosen={preset}
        onChoose={choose}
      />
      <FormText form={form} name="label" next={preset ? 'meaning' : 'amount'} label="Label" />
      {!preset && <FormNumber form={form} name="amount" next="meaning" label="Monthly amount" />}
      <FormText
        form={form}
        name="meaning"
        label="What reaching it means"
        hint="In your own words. The Timer shows this."
        multiline
        numberOfLines={2}
      />
      <RowCard>
        <SwitchRow
          title={`Remind me at ${NEAR_PERCENT}%`}
          hint="And 15 minutes before I reach it, while the clock runs."
          isOn={alertAt80}
          onChange={setAlert}
        />
      </RowCard>
      {alertAt80 && <NotificationTrouble isAlertOn />}
      <FormBox
        form={form}
        name="from"
        box={MonthBox}
        label="First month"
        hint={`Applies ${reach}. Earlier months stay as they are.`}
      />
      {history.changes.length === 0 && firstMonthWorked !== null && firstMonthWorked < from && (
        <Notice
          message={`You also have work before ${formatMonth(from)}. Those months will have no threshold.`}
          actions={[
            {
              label: `Start from ${formatMonth(firstMonthWorked)}`,
              onPress: () => form.setValue('from', firstMonthWorked, { shouldDirty: true }),
            },
          ]}
        />
      )}
      {preset && (
        <RuleLinks
          title="The rules behind it"
          note="Only Social Security decides whether a month counts."
          ids={PRESETS[preset].ruleIds}
        />
      )}
      {replaced && (
        <RemoveButton
          noun="threshold"
          name={replaced.label}
          reach={reach}
          remove={() => run(removeThreshold, from).then(form.leave)}
        />
      )}
    </Page>
  );
}

export function ThresholdScreen({ route }: ScreenProps<'Threshold'>): ReactElement {
  const query = useRecordQuery(readThresholdSetup);
  return query.isSuccess ? (
    <ThresholdForm month={route.params.month} setup={query.data} />
  ) : (
    <Page title={TITLE}>
      <NotLoaded query={query} />
    </Page>
  );
}
