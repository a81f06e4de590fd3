import type { ReactElement, ReactNode } from 'react';
import { Column } from '../layout';
import { Text } from '../Text';

export interface FieldWords {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldWords & { children: ReactNode }): ReactElement {
  const message = error ?? hint;
  return (
    <Column gap="xs">
      <Text variant="label" ink="muted" aria-hidden>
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
