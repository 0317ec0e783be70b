import { t } from '@fleet-tyres/shared';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/controls/Card';
import { Text } from '../../components/controls/Text';
import { GUTTER, usePalette } from '../../theme';

/** One centred card over the whole screen, for whatever stands before the app. */
export function SignInLayout({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().page }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.page,
          { paddingTop: insets.top + GUTTER, paddingBottom: insets.bottom + GUTTER },
        ]}
      >
        <Card style={styles.card}>
          <Text variant="figure" tone="brand" role="heading" aria-level={1} style={styles.name}>
            {t('product')}
          </Text>
          {children}
        </Card>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: GUTTER },
  card: { width: '100%', maxWidth: 400, gap: GUTTER, padding: 24 },
  name: { textAlign: 'center' },
});
