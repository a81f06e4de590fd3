import type { DecimalText } from '../money/money';
import { dayOf } from '../time/zone';
import { rateOn, type Client } from './client';
import type { Sitting } from './sitting';

/** The rate shown for a sitting, before any overtime. */
export function sittingRate(client: Client, sitting: Sitting): DecimalText {
  return sitting.ownRate ?? rateOn(client, dayOf(sitting.start, sitting.zone));
}
