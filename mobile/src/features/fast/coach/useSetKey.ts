import { COACH_PROVIDERS, type CoachProvider } from '@wagelight/core/fasting/provider';
import { chooseProvider } from '@wagelight/record/coach/setup';
import { useRun } from '../../../data/useRun';
import { useServices } from '../../../services/context';
import { refuseKeychain } from './keychainTrouble';

/** Sets the provider and its key, or with null turns the coach off. No other key is left behind. */
export function useSetKey(): (
  account: { provider: CoachProvider; key: string } | null,
) => Promise<void> {
  const run = useRun();
  const { keychain } = useServices();
  return async account => {
    if (account) await keychain.write(account.provider, account.key).catch(refuseKeychain);
    for (const provider of COACH_PROVIDERS)
      if (provider !== account?.provider) await keychain.remove(provider).catch(refuseKeychain);
    await run(chooseProvider, account?.provider ?? null);
  };
}
