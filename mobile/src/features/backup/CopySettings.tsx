import { formatStamp } from '@wagelight/core/time/relative';
import { readIsEmpty } from '@wagelight/record/snapshot/schema';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCopyStatus, useCopySwitch } from '../../store/iCloudCopy';
import { useLiveWords } from '../../store/useLive';
import { RowCard } from '../../ui/Card';
import { LinkRow, SwitchRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { CopyTrouble } from './CopyTrouble';

export function CopySettings(): ReactElement {
  const navigation = useAppNavigation();
  const [isOn, setIsOn] = useCopySwitch();
  const { data: isEmpty } = useRecordQuery(readIsEmpty);
  const uploadedAt = useCopyStatus(status => status?.uploadedAt ?? null);
  const hint = useLiveWords(at => {
    if (!isOn) return 'Keep your record, journal included, in your own iCloud Drive';
    if (uploadedAt !== null) return `Last uploaded copy: ${formatStamp(uploadedAt, at.zone, at)}`;
    return isEmpty ? 'There is nothing to copy yet' : 'Nothing has been uploaded yet';
  });

  return (
    <Section title="Copies">
      <RowCard>
        <SwitchRow
          icon={Cloud}
          title="iCloud Drive copy"
          hint={hint}
          isOn={isOn}
          onChange={setIsOn}
        />
        <LinkRow
          icon={CloudDownload}
          title="Restore from iCloud"
          hint="Or from a safety copy on this phone"
          onPress={() => navigation.navigate('Restore')}
        />
      </RowCard>
      <CopyTrouble />
    </Section>
  );
}
