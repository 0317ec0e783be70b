import { t } from '@fleet-tyres/shared';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../theme';
import { Placeholder } from './Placeholder';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScrollView role="alert" keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <Placeholder
        icon="alert-circle-outline"
        title={t('app.crash.title')}
        help={t('app.crash.help')}
        onRetry={resetErrorBoundary}
      />
    </ScrollView>
  );
}

/** Shows a way back when a screen cannot be drawn. The outbox lives outside it, and goes on sending. */
export function CrashGuard({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: GUTTER },
});
