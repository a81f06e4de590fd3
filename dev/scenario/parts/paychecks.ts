import { definePart } from '../part';

export const paychecksPart = definePart({}, () => Promise.resolve());
