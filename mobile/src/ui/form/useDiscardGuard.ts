import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { confirm } from '../../store/questions';

/** Asks before a screen with unsaved input closes. Gives a function that lifts the guard. */
export function useDiscardGuard(isUnsaved: boolean): () => void {
  const navigation = useAppNavigation();
  const isLifted = useRef(false);

  usePreventRemove(isUnsaved, ({ data }) => {
    if (isLifted.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      label: 'Discard',
      destructive: true,
      cancelLabel: 'Keep editing',
    }).then(agreed => {
      if (agreed) navigation.dispatch(data.action);
    });
  });

  return () => {
    isLifted.current = true;
  };
}
