import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useFlag } from '../../../store/flags';
import { Notice } from '../../../ui/Notice';
import { CAUTION, cautionSeenFlag } from './caution';

export function FirstCaution(): ReactNode {
  const [isSeen, setSeen] = useFlag(cautionSeenFlag);
  if (isSeen) return null;
  return (
    <Notice
      tone="info"
      icon={HeartPulse}
      title={CAUTION.title}
      message={`${CAUTION.doctor} ${CAUTION.stop}`}
      actions={[{ label: 'I understand', onPress: () => setSeen(true) }]}
    />
  );
}
