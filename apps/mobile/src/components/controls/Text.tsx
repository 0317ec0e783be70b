import type { Tone } from '@fleet-tyres/shared';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Text as PlainText, StyleSheet, type StyleProp, type TextProps, type TextStyle } from 'react-native';
import { TYPE, usePalette } from '../../theme';
import { OWN_TEXT_SCALE } from '../../theme/text-scale';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  /** For text on a filled shape. */
  color?: string;
}

const MOST_PINNED_SCALE = 1.3;
const MostScaleContext = createContext<number | undefined>(undefined);

/** For a part that does not scroll. Its text grows less than the rest, or it would leave them no room. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
  return <MostScaleContext value={MOST_PINNED_SCALE}>{children}</MostScaleContext>;
}

/** For a part that scrolls, wherever it was opened from. */
export function Unpinned({ children }: { children: ReactNode }): ReactElement {
  return <MostScaleContext value={undefined}>{children}</MostScaleContext>;
}

function enlarged(style: StyleProp<TextStyle>, most = Infinity): StyleProp<TextStyle> {
  const { fontSize = 0, lineHeight = 0 } = StyleSheet.flatten([style]);
  const scale = Math.min(OWN_TEXT_SCALE, most);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight * scale }];
}

export function Text({ variant = 'body', tone, color, style, ...props }: Props): ReactElement {
  const palette = usePalette();
  const most = props.maxFontSizeMultiplier ?? use(MostScaleContext);
  const look = [
    styles[variant],
    styles.text,
    { color: color ?? (tone ? palette[tone].ink : palette.words) },
    style,
  ];
  const isEnlarged = OWN_TEXT_SCALE > 1 && props.allowFontScaling !== false;
  return (
    <PlainText {...props} maxFontSizeMultiplier={most} style={isEnlarged ? enlarged(look, most) : look} />
  );
}

const styles = StyleSheet.create({ ...TYPE, text: { flexShrink: 1, maxWidth: '100%' } });
