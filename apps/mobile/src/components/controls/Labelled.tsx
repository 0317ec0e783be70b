import type { ReactElement, ReactNode } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A form control with its label above, and its hint or error below. */
export function Labelled({ label, hint, error, children }: Props): ReactElement {
  return (
    <Column gap={6}>
      <Text variant="label" tone="neutral">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="label" tone="danger" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" tone="neutral">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
