import { z } from 'zod';
import { defineFlag } from '../../../store/flags';
import { confirm } from '../../../store/questions';

export const cautionSeenFlag = defineFlag('fastCautionSeen', z.boolean(), false);

export const CAUTION = {
  title: 'Long fasts are not safe for everyone',
  doctor:
    'Check with a doctor first, above all if you are under 18, are pregnant, have diabetes or another illness, take medicine or have had an eating disorder.',
  stop: 'If you feel dizzy, faint, confused or unwell, stop fasting and get medical help.',
};

export function confirmCaution(label: string): Promise<boolean> {
  return confirm({ title: CAUTION.title, message: `${CAUTION.doctor}\n\n${CAUTION.stop}`, label });
}
