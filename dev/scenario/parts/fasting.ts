import { definePart } from '../part';

export const fastingPart = definePart({}, () => Promise.resolve());
