import type { Correction } from '@wagelight/record/editing/correct';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { useCorrect } from '../useCorrect';

interface RemoveButtonProps {
  label: string;
  removal: Correction;
  form: { leave: () => void };
}

/** Removes what a sheet is editing. It does not ask first, since that can be undone. */
export function RemoveButton({ label, removal, form }: RemoveButtonProps): ReactElement {
  const correct = useCorrect();
  return (
    <Button
      label={label}
      icon={Trash}
      fill="none"
      tone="danger"
      onPress={() => correct(removal).then(form.leave)}
    />
  );
}
