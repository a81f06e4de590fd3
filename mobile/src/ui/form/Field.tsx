import type { ReactElement, ReactNode } from 'react';
import { useAnnouncement } from '../announce';
import { Column } from '../layout';
import { Text } from '../Text';
import { useFooterScale } from '../textScale';

export interface FieldWords {
  label: string;
  hint?: string;
  error?: string;
}

interface FieldProps extends FieldWords {
  children: ReactNode;
  /** The control says the label itself. On iOS a group of options or a date picker cannot. */
  isSelfLabelled?: boolean;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, isSelfLabelled, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  const footerScale = useFooterScale(label);
  const message = error ?? hint;
  return (
    <Column gap="xs">
      <Text variant="label" ink="muted" aria-hidden={isSelfLabelled} {...footerScale.text}>
        {label}
      </Text>
      {children}
      {message !== undefined && (
        <Text
          variant="small"
          ink={error === undefined ? 'muted' : 'danger'}
          role={error === undefined ? undefined : 'alert'}
        >
          {message}
        </Text>
      )}
    </Column>
  );
}
