import type { ReactElement } from 'react';
import { confirm } from '../../store/questions';
import { Button } from '../../ui/Button';

interface DeleteButtonProps {
  /** Such as "entry". */
  noun: string;
  message: string;
  onDelete: () => Promise<void>;
}

export function DeleteButton({ noun, message, onDelete }: DeleteButtonProps): ReactElement {
  const press = async (): Promise<void> => {
    const title = `Delete this ${noun}?`;
    if (await confirm({ title, message, label: 'Delete', destructive: true })) await onDelete();
  };
  return <Button label={`Delete ${noun}`} fill="none" tone="danger" onPress={press} />;
}
