import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import type { ShareSheet } from '../../../services/exports';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout';

type Way = keyof ShareSheet;

export function SendButtons({ onSend }: { onSend: (way: Way) => Promise<unknown> }): ReactElement {
  // Both buttons print to the same file, so neither may start while the other is at work.
  const [isSending, setIsSending] = useState(false);
  const send = (way: Way): Promise<unknown> => {
    setIsSending(true);
    return onSend(way).finally(() => setIsSending(false));
  };
  return (
    <Row wrap>
      <Button
        label="Save to Files"
        icon={FolderDown}
        fill="outline"
        grow
        disabled={isSending}
        onPress={() => send('saveToFiles')}
      />
      <Button
        label="Share PDF"
        icon={Share}
        grow
        disabled={isSending}
        onPress={() => send('share')}
      />
    </Row>
  );
}
