import { t } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  createElement,
  use,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, MAIN_BUTTON, usePalette } from '../../theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { ScrollArea } from './ScrollArea';
import { Pinned, Text } from './Text';

/** What the app shows under every screen's title. */
export const BannersContext = createContext<ComponentType<{ isTab: boolean }>>(() => null);

interface Props {
  title: string;
  /** A tab has no way back, and the tab bar keeps it clear of the home bar. */
  isTab?: boolean;
  /** Beside the title. */
  action?: ReactNode;
  /** In place of the title bar. */
  masthead?: ReactNode;
  /** Stays in reach above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, isTab = false, action, masthead, footer, children }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const bar = { backgroundColor: palette.card, borderColor: palette.line };
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <View style={[styles.fill, { backgroundColor: palette.page }]}>
      {masthead ?? (
        <Row gap={0} style={[styles.header, bar, { paddingTop: insets.top + 4 }, isTab && styles.tabHeader]}>
          {!isTab && (
            <IconButton icon="arrow-back" label={t('app.back')} onPress={() => navigation.goBack()} />
          )}
          <Text
            variant={isTab ? 'title' : 'heading'}
            role="heading"
            aria-level={1}
            maxFontSizeMultiplier={1.4}
            style={styles.fill}
          >
            {title}
          </Text>
          {action}
        </Row>
      )}
      <Pinned>{createElement(use(BannersContext), { isTab })}</Pinned>
      <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {footer && (
        <Column style={[styles.footer, bar, { paddingBottom: bottomInset + 10 }]}>
          <Pinned>{footer}</Pinned>
        </Column>
      )}
    </View>
  );
}

/** A screen's scrolling content. */
export function Body({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollArea tabIndex={0} contentStyle={styles.body}>
      {children}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: MAIN_BUTTON, paddingHorizontal: 4, paddingBottom: 4, borderBottomWidth: 1 },
  tabHeader: { paddingLeft: GUTTER },
  footer: { paddingHorizontal: GUTTER, paddingTop: 10, borderTopWidth: 1 },
  body: { gap: GUTTER, padding: GUTTER },
});
