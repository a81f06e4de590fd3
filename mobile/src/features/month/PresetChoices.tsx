import { PRESETS } from '@wagelight/content/amounts/presets';
import { AMOUNTS_READ_ON } from '@wagelight/content/amounts/yearly';
import { formatShortAmount } from '@wagelight/core/money/format';
import {
  figureFor,
  PRESET_IDS,
  type PresetFigures,
  type PresetId,
} from '@wagelight/core/month/threshold';
import { formatDate } from '@wagelight/core/time/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { RowCard } from '../../ui/Card';
import { ChoiceRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { MissingFigure } from './MissingFigure';

interface InYear {
  figures: PresetFigures;
  year: number;
}

interface PresetChoicesProps extends InYear {
  chosen: PresetId | null;
  onChoose: (preset: PresetId | null) => void;
}

function PresetSource({ figures, year, preset }: InYear & { preset: PresetId }): ReactElement {
  const navigation = useAppNavigation();
  const { amount, source, year: figureYear } = figureFor(figures, preset, year);
  if (figureYear !== year)
    return <MissingFigure threshold={{ preset, amount, borrowedFrom: figureYear }} year={year} />;

  const lead = `${formatShortAmount(amount)} a month in ${year}. Each year uses its own amount.`;
  if (source !== null)
    return <Notice message={`${lead} Source: ${source}, read ${formatDate(AMOUNTS_READ_ON)}.`} />;
  const correct = (): void => navigation.navigate('PresetAmount', { preset, year });
  return (
    <Notice
      message={`${lead} You entered this one.`}
      actions={[{ label: `Correct the ${year} amount`, onPress: correct }]}
    />
  );
}

export function PresetChoices({
  chosen,
  onChoose,
  figures,
  year,
}: PresetChoicesProps): ReactElement {
  return (
    <>
      <View role="radiogroup" aria-label="Which amount">
        <RowCard>
          {PRESET_IDS.map(preset => (
            <ChoiceRow
              key={preset}
              title={PRESETS[preset].label}
              hint={PRESETS[preset].summary}
              value={formatShortAmount(figureFor(figures, preset, year).amount)}
              chosen={preset === chosen}
              onPress={() => onChoose(preset)}
            />
          ))}
          <ChoiceRow
            title="My own amount"
            hint="Any limit or goal"
            chosen={chosen === null}
            onPress={() => onChoose(null)}
          />
        </RowCard>
      </View>
      <Text variant="small" ink="muted">
        The first three are for people on disability insurance (SSDI). Supplemental Security Income
        (SSI) has no trial months, and wages well under these amounts can lower it.
      </Text>
      {chosen && <PresetSource figures={figures} year={year} preset={chosen} />}
    </>
  );
}
