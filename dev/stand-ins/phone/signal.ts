import type { Unsubscribe } from '@wagelight/mobile/src/services/device';

interface Signal<Value> {
  send: (value: Value) => void;
  listen: (listener: (value: Value) => void) => Unsubscribe;
}

/** With `waits`, a value that nobody heard goes to the first listener, as a launch link does. */
export function createSignal<Value>({ waits = false } = {}): Signal<Value> {
  const listeners = new Set<(value: Value) => void>();
  const unheard: Value[] = [];
  return {
    send(value) {
      if (waits && listeners.size === 0) unheard.push(value);
      for (const listener of [...listeners]) listener(value);
    },
    listen(listener) {
      listeners.add(listener);
      for (const value of unheard.splice(0)) queueMicrotask(() => listener(value));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
