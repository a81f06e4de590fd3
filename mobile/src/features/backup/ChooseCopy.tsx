import { parseCopy } from '@wagelight/record/snapshot/format';
import {
  isSameFile,
  readCopy,
  suggestedCopy,
  type ListedCopy,
} from '@wagelight/record/snapshot/listCopies';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/context';
import { useZone } from '../../store/liveClock';
import { useHourStyle } from '../../store/preferences';
import { confirm } from '../../store/questions';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Placeholder } from '../../ui/Placeholder';
import { CopyChoices } from './CopyChoices';
import { copyTitle, restoreWarning } from './copyWords';
import { useCopyList } from './useCopyList';
import type { Restore } from './useRestore';

const UNREACHABLE = {
  iCloud:
    'iCloud Drive cannot be reached. Check that it is on in your iPhone’s Settings, under your name.',
  safetyCopies: 'The safety copies on this phone could not be read.',
};

export function ChooseCopy({
  problem,
  onRestore,
}: {
  problem: string | undefined;
  onRestore: Restore;
}): ReactElement {
  const services = useServices();
  const zone = useZone();
  const hourStyle = useHourStyle();
  const query = useCopyList();
  const [picked, setPicked] = useState<ListedCopy>();
  const { copies = [], recordCounts = {} } = query.data ?? {};
  const chosen = copies.find(copy => isSameFile(copy, picked)) ?? suggestedCopy(copies);

  const restore = async (): Promise<void> => {
    if (chosen?.state !== 'ready') return;
    const isSure = await confirm({
      title: `Restore the copy from ${copyTitle(chosen, zone, hourStyle)}?`,
      message: restoreWarning(chosen.counts, recordCounts),
      label: 'Restore',
    });
    if (isSure) await onRestore(async () => parseCopy(await readCopy(services, chosen)));
  };

  return (
    <Page
      title="Restore"
      footer={
        copies.length > 0 && (
          <Button
            label="Restore this copy"
            disabled={chosen?.state !== 'ready'}
            onPress={restore}
          />
        )
      }
    >
      {problem !== undefined && (
        <Notice tone="danger" title="Your record was not changed" message={problem} />
      )}
      <Loaded query={query}>
        {({ unreachable }) => (
          <>
            {unreachable.map(place => (
              <Notice key={place} tone="warning" message={UNREACHABLE[place]} />
            ))}
            <CopyChoices copies={copies} chosen={chosen} onChoose={setPicked} />
            {copies.length === 0 && (
              <Placeholder
                icon={CloudOff}
                title="No copies found yet"
                message="On a new phone, they can take a few minutes to appear here. Stay online, and check that this phone uses the same Apple Account as your old one."
              />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
