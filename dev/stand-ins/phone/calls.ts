import { FAULTS, type Fault } from './faults';
import { phoneState, type PhoneState } from './state';

const QUIET_TURNS = 3;
const TURN_MILLISECONDS = 8;

let begun = 0;
let ended = 0;

/** One call across to the phone: it answers later, and rejects while its fault is switched on. */
export async function nativeCall<Result>(
  fault: Fault | null,
  work: () => Result | Promise<Result>,
): Promise<Result> {
  begun += 1;
  try {
    if (fault && phoneState.getState().failing.includes(fault)) {
      throw new Error(`Simulated failure: ${FAULTS[fault]}`);
    }
    return await work();
  } finally {
    ended += 1;
  }
}

export function nativeChange(
  fault: Fault | null,
  update: (state: PhoneState) => Partial<PhoneState>,
): Promise<void> {
  return nativeCall(fault, () => {
    phoneState.setState(update);
  });
}

/** Resolves once the app has stopped calling the phone. It counts turns, so load cannot fool it. */
export async function settled(): Promise<void> {
  for (let quiet = 0; quiet < QUIET_TURNS;) {
    const endedBefore = ended;
    await new Promise(resolve => setTimeout(resolve, TURN_MILLISECONDS));
    quiet = begun === endedBefore ? quiet + 1 : 0;
  }
}
