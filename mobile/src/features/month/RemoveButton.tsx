import type { ReactElement } from 'react';
import { confirm } from '../../store/questions';
import { Button } from '../../ui/Button';

interface RemoveButtonProps {
  noun: string;
  name: string;
  /** Such as "from January 2027 on". */
  reach: string;
  remove: () => Promise<void>;
}

/** Ends something that is dated by month, after saying which months lose it. */
export function RemoveButton({ noun, name, reach, remove }: RemoveButtonProps): ReactElement {
  const askFirst = async (): Promise<void> => {
    const agreed = await confirm({
      title: `Remove ${name}?`,
      message: `It will be gone ${reach}. Earlier months stay as they are.`,
      label: 'Remove',
      destructive: true,
    });
    if (agreed) await remove();
  };
  return <Button label={`Remove ${noun}`} fill="tinted" tone="danger" onPress={askFirst} />;
}
