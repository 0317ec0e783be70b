import { t, type Tone } from '@fleet-tyres/shared';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED, GUTTER, RADIUS, usePalette } from '../../theme';
import { Button, IconButton } from './Button';
import { Heading } from './Card';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';
import { firstTapOnly } from './second-tap';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in reach above the keyboard. */
  footer?: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ title, onClose, children, footer }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  // A keyboard that is already open would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + GUTTER }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={firstTapOnly(() => onClose())} style={styles.outside} />
        <View
          style={[styles.sheet, { backgroundColor: palette.card, paddingBottom: insets.bottom + GUTTER }]}
        >
          <Row style={styles.title}>
            <Column grow>
              <Heading>{title}</Heading>
            </Column>
            <IconButton icon="close" label={t('app.close')} color={palette.quietWords} onPress={onClose} />
          </Row>
          <ScrollArea contentStyle={styles.content}>{children}</ScrollArea>
          {footer && <Column style={styles.footer}>{footer}</Column>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

interface QuestionProps extends Pick<Props, 'title' | 'onClose' | 'children'> {
  help?: string;
  /** The first is the main one. */
  answers: { label: string; onPress: () => void; tone?: Tone }[];
  closeLabel?: string;
}

/** Our own dialog: the system's does nothing in a browser, and holds only three buttons on Android. */
export function Question({
  title,
  help,
  answers,
  closeLabel,
  onClose,
  children,
}: QuestionProps): ReactElement {
  const footer = (
    <>
      {answers.map((answer, index) => (
        <Button key={answer.label} kind={index === 0 ? 'main' : 'outline'} {...answer} />
      ))}
      <Button kind="plain" label={closeLabel ?? t('app.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {help ? <Text>{help}</Text> : null}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: FIXED.scrim },
  outside: { flex: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  title: { paddingLeft: GUTTER, paddingRight: 4, paddingVertical: 8 },
  content: { gap: GUTTER, paddingHorizontal: GUTTER },
  footer: { paddingHorizontal: GUTTER, paddingTop: 12 },
});
