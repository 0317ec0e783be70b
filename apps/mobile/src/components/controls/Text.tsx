import type { Tone } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';
import { TYPE, usePalette } from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  /** For text on a filled shape. */
  color?: string;
}

export function Text({ variant = 'body', tone, color, style, ...props }: Props): ReactElement {
  const palette = usePalette();
  const ink = color ?? (tone ? palette[tone].ink : palette.words);
  return <PlainText {...props} style={[TYPE[variant], { color: ink, flexShrink: 1 }, style]} />;
}
