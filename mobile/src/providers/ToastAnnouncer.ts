import { useEffect } from 'react';
import { useServices } from '../services/context';
import { useToast } from '../store/toasts';
import { announce } from '../ui/announce';

/** Speaks and taps out each toast once, whichever screen draws it. */
export function ToastAnnouncer(): null {
  const { haptics } = useServices();
  const toast = useToast();
  useEffect(() => {
    if (!toast) return;
    haptics.play(toast.tone === 'danger' ? 'error' : toast.tone);
    announce(toast.message);
  }, [haptics, toast]);
  return null;
}
