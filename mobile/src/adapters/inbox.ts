import type { Unsubscribe } from '../services/device';

type Listener = (link: string) => void;

export interface LinkInbox {
  deliver: Listener;
  listen: (listener: Listener) => Unsubscribe;
}

/** The tap that launches the app arrives before any screen listens, so it is held, and heard once. */
export function linkInbox(): LinkInbox {
  const listeners = new Set<Listener>();
  let unheard: string | null = null;

  const deliver: Listener = link => {
    unheard = listeners.size === 0 ? link : null;
    for (const listener of listeners) listener(link);
  };

  return {
    deliver,
    listen(listener) {
      listeners.add(listener);
      if (unheard !== null) deliver(unheard);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
