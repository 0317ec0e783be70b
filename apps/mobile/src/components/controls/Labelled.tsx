import type { ReactElement, ReactNode } from 'react';
import { Column } from './Layout';
import { useKeptInView } from './ScrollArea';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  /** It is being typed in, so it must stay clear of the keyboard. */
  isActive?: boolean;
  children: ReactNode;
}

/** A form control with its label above, and its hint or error below. An error scrolls it into view. */
export function Labelled({ label, hint, error, isActive, children }: Props): ReactElement {
  const ref = useKeptInView(error ?? isActive);
  return (
    <Column ref={ref} collapsable={false} gap={6}>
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
