import { changeTicks, withdrawConsent } from '@wagelight/record/coach/setup';
import type { ReactElement } from 'react';
import { useRun } from '../../../data/useRun';
import { useClose } from '../../../navigation/useAppNavigation';
import { confirm } from '../../../store/questions';
import { showToast } from '../../../store/toasts';
import { Button } from '../../../ui/Button';
import { Loaded } from '../../../ui/Loaded';
import { Page } from '../../../ui/Page';
import { ConsentPage } from './ConsentPage';
import { SharingTerms } from './SharingTerms';
import { useCoachAccess } from './useCoachAccess';

export function SharingScreen(): ReactElement {
  const close = useClose();
  const run = useRun();
  const query = useCoachAccess();
  if (query.data?.hasConsent === false) return <ConsentPage setup={query.data} />;

  const withdraw = async (): Promise<void> => {
    // Asking also keeps a double tap from landing on "I agree".
    const isSure = await confirm({
      title: 'Withdraw your consent?',
      message:
        'Nothing more will be sent, not even a queued question. Your key and chat stay on this phone.',
      label: 'Withdraw',
    });
    if (!isSure) return;
    await run(withdrawConsent, null);
    close();
    showToast({ tone: 'success', message: 'Consent withdrawn.' });
  };

  return (
    <Page
      title="Coach"
      footer={
        query.data && (
          <Button label="Withdraw consent" fill="tinted" tone="danger" onPress={withdraw} />
        )
      }
    >
      <Loaded query={query}>
        {setup =>
          setup && (
            <SharingTerms
              provider={setup.provider}
              ticks={setup}
              onChange={changed => run(changeTicks, changed)}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
