import { readIsEmpty } from '@wagelight/record/snapshot/schema';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useRecordQuery } from '../../data/useRecordQuery';
import { defineFlag, useFlag } from '../../store/flags';
import { useCopySwitch } from '../../store/iCloudCopy';
import { showToast } from '../../store/toasts';
import { Notice } from '../../ui/Notice';
import { CopyTrouble } from './CopyTrouble';

const offBannerHiddenFlag = defineFlag('iCloudOffBannerHidden', z.boolean(), false);

export function CopyBanner(): ReactNode {
  const { data: isEmpty = true } = useRecordQuery(readIsEmpty);
  const [isOn, setIsOn] = useCopySwitch();
  const [isHidden, setIsHidden] = useFlag(offBannerHiddenFlag);
  if (isOn) return <CopyTrouble />;
  if (isEmpty || isHidden) return null;

  const turnOn = async (): Promise<void> => {
    await setIsOn(true);
    showToast({ tone: 'success', message: 'iCloud copy turned on.' });
  };
  return (
    <Notice
      icon={CloudOff}
      title="iCloud copy is off"
      message="A copy in your own iCloud Drive keeps your record if you lose this phone."
      actions={[
        { label: 'Turn on', spoken: 'Turn on iCloud copy', onPress: turnOn },
        { label: 'Don’t show again', onPress: () => setIsHidden(true) },
      ]}
    />
  );
}
