import { PRESET_IDS } from '@wagelight/core/month/threshold';
import { PRESETS } from '../src/amounts/presets';
import { YEARLY_AMOUNTS } from '../src/amounts/yearly';
import { findRule } from '../src/rules/rules';

test.each(PRESET_IDS)('%s has a rising, sourced figure for each year from 2019', preset => {
  const figures = YEARLY_AMOUNTS[preset];
  expect(figures.length).toBeGreaterThanOrEqual(9);
  figures.forEach(({ year, amount, source }, index) => {
    expect(year).toBe(2019 + index);
    // Social Security rounds these to a multiple of $10.
    expect(amount).toMatch(/^\d+0$/);
    expect(Number(amount)).toBeGreaterThan(Number(figures[index - 1]?.amount ?? 0));
    expect(source).toBeTruthy();
  });
});

test.each(PRESET_IDS)('%s links to rules that exist', preset => {
  for (const ruleId of PRESETS[preset].ruleIds) expect(findRule(ruleId)?.id).toBe(ruleId);
});
