import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Refusal } from '@wagelight/core/refusal';
import { openRecord, type OpenRecord } from '@wagelight/record/open';
import { useEffect, useState, type ReactNode } from 'react';
import { RecordContext } from '../data/recordContext';
import { clearKeychain } from '../services/clearKeychain';
import { useServices } from '../services/context';
import type { Services } from '../services/services';
import { loadFlags } from '../store/flags';
import { useFreshStarts } from '../store/freshStart';
import { resetLiveClock } from '../store/liveClock';
import { Body } from '../ui/Body';
import { Failure } from '../ui/Placeholder';

type Launch = { record: OpenRecord } | { problem: string };

const WILL_NOT_OPEN =
  'Nothing in it has been changed or replaced. Check that your phone has free space, restart it, and try again. Deleting the app deletes the record too. Do that only if the Files app shows a recent copy in iCloud Drive’s Wagelight folder, which a new install can restore.';

async function launch(services: Services): Promise<Launch> {
  try {
    await loadFlags(services.flags);
    const record = await openRecord(await services.openDatabase());
    // Keychain items outlive an uninstall. A Keychain that fails must not keep the record shut.
    if (record.isNew) await Promise.allSettled([clearKeychain(services.keychain)]);
    resetLiveClock(services.device);
    return { record };
  } catch (error) {
    return {
      problem: error instanceof Refusal ? error.message : `${WILL_NOT_OPEN}\n\n${String(error)}`,
    };
  }
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    // A result is dropped with its screen, so that a form never opens on an old one.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

function Queries({ children }: { children: ReactNode }): ReactNode {
  const [client] = useState(createQueryClient);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** Opens the record behind the launch screen, or explains why it will not open. */
export function RecordProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const freshStarts = useFreshStarts();
  const [launched, setLaunched] = useState<Launch | null>(null);

  useEffect(() => {
    void (launched ? services.device.hideLaunchScreen() : launch(services).then(setLaunched));
  }, [services, launched]);

  if (!launched) return null;
  if ('problem' in launched) {
    return (
      <Body>
        <Failure
          title="Your record could not be opened"
          message={launched.problem}
          onRetry={() => setLaunched(null)}
        />
      </Body>
    );
  }
  return (
    <RecordContext value={launched.record}>
      <Queries key={freshStarts}>{children}</Queries>
    </RecordContext>
  );
}
