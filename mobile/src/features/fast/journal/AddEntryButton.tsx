import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Button, type ButtonProps } from '../../../ui/Button';

export function AddEntryButton({
  hasDraft,
  fill,
}: Pick<ButtonProps, 'fill'> & { hasDraft: boolean }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      label={hasDraft ? 'Finish draft' : 'Add entry'}
      icon={PenLine}
      tone="info"
      fill={fill}
      onPress={() => navigation.navigate('NewEntry')}
    />
  );
}
