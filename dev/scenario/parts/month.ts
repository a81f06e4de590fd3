import { definePart } from '../part';

export const monthPart = definePart({}, () => Promise.resolve());
