import type { CoachSetup, Ticks } from '@wagelight/coach/sharing';
import { giveConsent } from '@wagelight/record/coach/setup';
import { useState, type ReactElement } from 'react';
import { useRun } from '../../../data/useRun';
import { useClose } from '../../../navigation/useAppNavigation';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { SharingTerms } from './SharingTerms';

export function ConsentPage({ setup }: { setup: CoachSetup }): ReactElement {
  const { provider } = setup;
  const close = useClose();
  const run = useRun();
  const [ticks, setTicks] = useState<Ticks>(setup);
  return (
    <Page
      title="Coach"
      footer={
        <Row wrap>
          <Button label="Not now" fill="outline" grow onPress={close} />
          <Button
            label="I agree"
            tone="info"
            grow
            onPress={() => run(giveConsent, { ...ticks, provider })}
          />
        </Row>
      }
    >
      <SharingTerms
        provider={provider}
        ticks={ticks}
        onChange={changed => setTicks({ ...ticks, ...changed })}
      />
    </Page>
  );
}
