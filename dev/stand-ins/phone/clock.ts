import { phoneState } from './state';

export function now(): number {
  const { clock } = phoneState.getState();
  return 'frozenAt' in clock ? clock.frozenAt : Date.now() + clock.offset;
}

export function setClock(time: number, frozen = 'frozenAt' in phoneState.getState().clock): void {
  phoneState.setState({ clock: frozen ? { frozenAt: time } : { offset: time - Date.now() } });
}
