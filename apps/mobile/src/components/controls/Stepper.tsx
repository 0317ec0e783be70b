import type { ReactElement } from 'react';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  value: string;
  backLabel: string;
  forwardLabel: string;
  isAtEnd?: boolean;
  onStep: (step: -1 | 1) => void;
}

export function Stepper({ value, backLabel, forwardLabel, isAtEnd, onStep }: Props): ReactElement {
  return (
    <Row>
      <IconButton isRepeatable icon="chevron-back" label={backLabel} onPress={() => onStep(-1)} />
      <Text variant="heading" aria-live="polite" style={{ flex: 1, textAlign: 'center' }}>
        {value}
      </Text>
      <IconButton
        isRepeatable
        icon="chevron-forward"
        label={forwardLabel}
        disabled={isAtEnd}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
