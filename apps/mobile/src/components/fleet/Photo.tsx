import { t, type PhotoSize } from '@fleet-tyres/shared';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { RADIUS, usePalette } from '../../theme';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';

export const THUMBNAIL = 72;

interface Props {
  id: string;
  size: PhotoSize;
  /** The server is still waiting for it. */
  isAwaited?: boolean;
}

export function Photo({ id, size, isAwaited = false }: Props): ReactElement {
  const palette = usePalette();
  const { source, isUnavailable, onError } = usePhotoSource(id, size, isAwaited);
  const isThumb = size === 'thumb';
  return (
    <View
      style={[
        styles.frame,
        isThumb ? [styles.thumb, { backgroundColor: palette.neutral.tint }] : styles.full,
      ]}
    >
      {source && (
        <Image
          source={source}
          onError={onError}
          contentFit={isThumb ? 'cover' : 'contain'}
          accessibilityLabel={t('app.photos.photo')}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isUnavailable && (
        <Icon
          name={isAwaited ? 'hourglass-outline' : 'cloud-offline-outline'}
          color={palette.neutral.shape}
          size={28}
        />
      )}
      {isUnavailable && !isThumb && (
        <Text color={palette.neutral.shape}>
          {t(isAwaited ? 'app.photos.toArrive' : 'app.photos.unavailable')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  thumb: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: RADIUS.card },
  full: { flex: 1 },
});
