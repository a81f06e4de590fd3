import { definePart } from '../part';

export const trialPart = definePart({}, () => Promise.resolve());
