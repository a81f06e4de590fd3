import { Appearance, AppState, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Device } from '../services/device';
import { linkInbox } from './inbox';
import { phoneHourStyle, phoneZone } from './locale';

export function connectDevice(): Device {
  const links = linkInbox();
  Linking.addEventListener('url', ({ url }) => links.deliver(url));
  void Linking.getInitialURL().then(url => {
    if (url) links.deliver(url);
  });

  return {
    now: () => Date.now(),
    zone: phoneZone,
    hourStyle: phoneHourStyle,
    onPresenceChange(listener) {
      // "inactive" is neither: the app is still on screen, under a system sheet.
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') listener('foreground');
        if (state === 'background') listener('background');
      });
      return () => subscription.remove();
    },
    onLink: links.listen,
    setAppearance: appearance =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    openSystemSettings: () => Linking.openSettings(),
    hideLaunchScreen: () => BootSplash.hide({ fade: true }),
  };
}
