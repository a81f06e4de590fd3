import type { Sitting } from '@wagelight/core/work/sitting';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';

/** For a tap that was forgotten. */
export function Corrections({ sitting }: { sitting: Sitting }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row wrap centered>
      <Button
        label="I stopped earlier"
        fill="none"
        onPress={() => navigation.navigate('StopAt', { sitting })}
      />
    </Row>
  );
}
