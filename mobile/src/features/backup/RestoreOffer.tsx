import { readIsEmpty } from '@wagelight/record/snapshot/schema';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';

/** Offered without asking iCloud, which on a new phone can be slow to list what it holds. */
export function RestoreOffer(): ReactNode {
  const navigation = useAppNavigation();
  const { data: isEmpty } = useRecordQuery(readIsEmpty);
  if (!isEmpty) return null;
  return (
    <RowCard>
      <LinkRow
        icon={CloudDownload}
        title="Used Wagelight before?"
        hint="Restore your record from iCloud"
        onPress={() => navigation.navigate('Restore')}
      />
    </RowCard>
  );
}
