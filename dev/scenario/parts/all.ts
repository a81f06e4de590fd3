import type { Part } from '../part';
import { clientsPart } from './clients';
import { fastingPart } from './fasting';
import { measuresPart } from './measures';
import { monthPart } from './month';
import { paychecksPart } from './paychecks';
import { profilePart } from './profile';
import { sittingsPart } from './sittings';
import { trialPart } from './trial';

export const PARTS: readonly Part[] = [
  // Entered in this order, so a part may read what those above it wrote.
  profilePart,
  clientsPart,
  sittingsPart,
  monthPart,
  paychecksPart,
  measuresPart,
  fastingPart,
  trialPart,
];
