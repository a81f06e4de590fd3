import { isKeepingUp, type CopyStatus } from '@wagelight/record/snapshot/copyKeeper';
import { readIsEmpty } from '@wagelight/record/snapshot/schema';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useCopyKeeper, useCopyStatus, useCopySwitch } from '../../store/iCloudCopy';
import { Notice } from '../../ui/Notice';

const STILL_HERE = 'Your record is saved on this phone.';

function causeOf(status: CopyStatus): string | null {
  switch (status.state) {
    case 'unavailable':
      return 'iCloud Drive is off or signed out. Turn it on in your iPhone’s Settings, under your name.';
    case 'failed':
      return status.reason;
    case 'not-saved':
      return 'The copy could not be saved. Check that your phone has free space.';
    default:
      return null;
  }
}

/** Says so when the copy is on, and is failing or has not left the phone. */
export function CopyTrouble(): ReactNode {
  const status = useCopyStatus();
  const keeper = useCopyKeeper();
  const [isOn] = useCopySwitch();
  const { data: isEmpty = true } = useRecordQuery(readIsEmpty);
  if (!isOn || isEmpty || !status || isKeepingUp(status)) return null;

  const cause = causeOf(status);
  return cause === null ? (
    <Notice
      icon={CloudUpload}
      title="iCloud copy not uploaded yet"
      message={`It uploads by itself while you are online. ${STILL_HERE}`}
    />
  ) : (
    <Notice
      icon={CloudAlert}
      tone="warning"
      title="iCloud copy is not working"
      message={`${cause} ${STILL_HERE}`}
      actions={[{ label: 'Try again', onPress: keeper.save }]}
    />
  );
}
