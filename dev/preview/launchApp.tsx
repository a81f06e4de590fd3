import { App } from '@wagelight/mobile/App';
import { flushSync } from 'react-dom';
import type { Root } from 'react-dom/client';
import { startSystem } from '../stand-ins/phone/system';
import { standIns } from '../stand-ins/services';
import { followTextSize } from './access/textSize';
import { listenAsVoiceOver } from './access/voiceOver';
import { becomeOnlyTab } from './onlyTab';
import { createRemote } from './remote';

export async function launchApp(root: Root): Promise<void> {
  await becomeOnlyTab(() =>
    root.render(
      <p className="notice" role="alert">
        The preview is open in another tab. Close that one and this one will start.
      </p>,
    ),
  );

  startSystem();
  followTextSize();
  listenAsVoiceOver();
  window.phone = createRemote(() => flushSync(() => root.render(null)));
  await window.parent.beforeLaunch?.();
  root.render(<App services={standIns} />);
}
