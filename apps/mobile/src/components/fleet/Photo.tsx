import { ringCircles, t, type PhotoSize, type Ring, type Size } from '@fleet-tyres/shared';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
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
  ring?: Ring;
  onLoad?: (picture: Size) => void;
}

export function Photo({ id, size, isAwaited = false, ring, onLoad }: Props): ReactElement {
  const palette = usePalette();
  const { source, isUnavailable, onError } = usePhotoSource(id, size, isAwaited);
  const [picture, setPicture] = useState<Size | null>(null);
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
          onLoad={({ source: loaded }) => {
            setPicture(loaded);
            onLoad?.(loaded);
          }}
          // Cropping could cut the ring off.
          contentFit={isThumb && !ring ? 'cover' : 'contain'}
          accessibilityLabel={t('app.photos.photo')}
          style={StyleSheet.absoluteFill}
        />
      )}
      {source && ring && picture && (
        <View accessible role="img" aria-label={t('app.photos.ring')} style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${picture.width} ${picture.height}`}>
            {ringCircles(ring, picture).map((circle) => (
              <Circle key={circle.stroke} fill="none" {...circle} />
            ))}
          </Svg>
        </View>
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
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
  thumb: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: RADIUS.card },
  full: { flex: 1 },
});
