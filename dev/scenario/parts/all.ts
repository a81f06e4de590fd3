import type { Part } from '../part';
import { clientsPart } from './clients';
import { profilePart } from './profile';
import { sittingsPart } from './sittings';

export const PARTS: readonly Part[] = [
  // Entered in this order, so a part may read what those above it wrote.
  profilePart,
  clientsPart,
  sittingsPart,
];
