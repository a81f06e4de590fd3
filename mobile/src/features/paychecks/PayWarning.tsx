import type { Watch } from '@wagelight/core/month/figures';
import { payWarning } from '@wagelight/core/paychecks/warning';
import type { ReactNode } from 'react';
import { useLive } from '../../store/useLive';
import { Notice } from '../../ui/Notice';

export function PayWarning({ watch }: { watch: Watch }): ReactNode {
  const warning = useLive(now => payWarning(watch, now));
  return warning && <Notice tone="warning" {...warning} />;
}
