import sample from '../../dev/samples/part-time.json';
import type { PhoneOptions } from '../support/phone';

const scenario = {
  ...sample,
  workerName: 'Sample Worker',
  coach: {
    provider: 'anthropic',
    consent: { includeJournal: true },
    chat: [{ question: 'Is tea fine?', answer: 'Plain tea is fine.', at: '2027-01-19T15:00:00Z' }],
  },
};

/** The sample record, on a phone with every feature switched on. */
export const fullPhone: PhoneOptions = {
  scenario,
  keychain: { anthropic: 'sample-key-0123456789' },
  flags: { fastCautionSeen: 'true', iCloudCopy: 'true' },
};

const longName = (name: string) =>
  `${name} for the Northwestern Regional Community Association of Ohio`.slice(0, 59) + 's';
const sixFigures = (amount: string) => String(Math.round(Number(amount) * 137));

const STRETCH: Record<string, (value: string) => string> = {
  ...Object.fromEntries(
    ['name', 'client', 'task', 'label', 'workerName', 'recipient'].map(key => [key, longName]),
  ),
  ...Object.fromEntries(['hourly', 'gross', 'net', 'amount'].map(key => [key, sixFigures])),
};

/** The same, with text at 200%, 60-character names and six-figure sums. */
export const stretchedPhone: PhoneOptions = {
  ...fullPhone,
  textScale: 2,
  scenario: JSON.parse(JSON.stringify(scenario), (key, value) => STRETCH[key]?.(value) ?? value),
};
