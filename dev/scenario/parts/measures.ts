import { definePart } from '../part';

export const measuresPart = definePart({}, () => Promise.resolve());
