import { HOUR } from '@wagelight/core/time/instant';
import type { LockScreen } from '@wagelight/mobile/src/services/lockScreen';
import { nativeChange } from './phone/calls';
import { now } from './phone/clock';
import { phoneState } from './phone/state';

const LONGEST_ACTIVITY = 8 * HOUR;

export function endExpiredActivity(): void {
  const { activity, liveActivities } = phoneState.getState();
  if (activity && (!liveActivities || now() - activity.startedAt >= LONGEST_ACTIVITY)) {
    phoneState.setState({ activity: null });
  }
}

export const lockScreen: LockScreen = {
  start: display =>
    nativeChange('lockScreen', ({ activity, liveActivities }) =>
      liveActivities ? { activity: { display, startedAt: activity?.startedAt ?? now() } } : {},
    ),
  stop: () => nativeChange('lockScreen', () => ({ activity: null })),
};
