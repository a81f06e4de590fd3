import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { InfoRow } from '../../ui/ListRow';

export function Welcome(): ReactElement {
  const navigation = useAppNavigation();
  const begin = (): void => {
    navigation.navigate('Tabs', { screen: 'Timer' });
    navigation.navigate('NewClient', { then: 'start' });
  };

  return (
    <>
      <Button label="Start a clock" icon={Play} large onPress={begin} />
      <RowCard>
        <InfoRow
          icon={Timer}
          title="See your pay add up"
          hint="The clock shows what you have earned, second by second."
        />
        <InfoRow
          icon={FileText}
          title="Send a timesheet"
          hint="Your hours become a PDF, Word, text or CSV file."
        />
        <InfoRow
          icon={Lock}
          title="Keep it to yourself"
          hint="There is no account. Your record stays on your phone."
        />
      </RowCard>
    </>
  );
}
