import { t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  help?: string;
  onRetry?: () => void;
}

/** Stands where there is nothing to show, and says what to do next. */
export function Placeholder({ icon, title, help, onRetry }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Column style={styles.room}>
      <Icon name={icon} color={palette.neutral.shape} size={44} />
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {help ? (
        <Text tone="neutral" style={styles.centred}>
          {help}
        </Text>
      ) : null}
      {onRetry && <Button kind="outline" icon="refresh" label={t('app.retry')} onPress={onRetry} />}
    </Column>
  );
}

export function Spinner(): ReactElement {
  const palette = usePalette();
  return (
    <ActivityIndicator
      size="large"
      color={palette.brand.ink}
      aria-label={t('app.loading')}
      style={styles.room}
    />
  );
}

const styles = StyleSheet.create({
  room: { alignItems: 'center', paddingVertical: 28, paddingHorizontal: 16 },
  centred: { textAlign: 'center' },
});
