import {
  useNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { readLink } from '@wagelight/core/notifications/links';
import { useEffect, useState } from 'react';
import { useServices } from '../services/context';
import { useOpenQuestion } from '../store/questions';
import { chooseClient } from '../store/timerChoice';
import type { RootRoutes } from './routes';

/** Props for the navigation container that make links and tapped notifications open their screen. */
export function useLinks(): {
  ref: NavigationContainerRefWithCurrent<RootRoutes>;
  onReady: () => void;
} {
  const { device, notifications } = useServices();
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    const open = (url: string): void => {
      const target = readLink(url);
      if (!target) return;
      useOpenQuestion.getState()?.settle(null);
      // A tap on the Lock Screen clock means the running one.
      chooseClient(null);
      navigation.navigate(
        'Tabs',
        { screen: 'tab' in target ? target.tab : 'Measures' },
        { pop: true },
      );
      // A form with unsaved input holds the screen, and asks first.
      const isHeld = useOpenQuestion.getState() !== null;
      if ('ruleId' in target && !isHeld) navigation.navigate('Rule', target);
    };
    const subscriptions = [device.onLink(open), notifications.onTap(open)];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [isReady, navigation, device, notifications]);

  return { ref: navigation, onReady: () => setIsReady(true) };
}
