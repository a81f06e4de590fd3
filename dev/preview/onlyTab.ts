const NAME = 'wagelight-preview';

/**
 * Resolves once no other tab runs the app. A page that is being reloaded may still hold the
 * lock, so `onOtherTab` is called only when a living tab answers.
 */
export function becomeOnlyTab(onOtherTab: () => void): Promise<void> {
  const channel = new BroadcastChannel(NAME);
  channel.onmessage = ({ data }) => {
    if (data === 'here') onOtherTab();
  };
  channel.postMessage('anyone?');

  return new Promise(resolve => {
    void navigator.locks.request(NAME, () => {
      channel.onmessage = ({ data }) => {
        if (data === 'anyone?') channel.postMessage('here');
      };
      addEventListener('pagehide', () => channel.close());
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
}
