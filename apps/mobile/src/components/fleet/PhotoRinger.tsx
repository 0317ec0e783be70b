import { pointOnPicture, t, type Ring, type Size } from '@fleet-tyres/shared';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { tapFeedback } from '../../device/haptics';
import { Touchable } from '../controls/Touchable';
import { Photo } from './Photo';

interface Props {
  id: string;
  ring: Ring | undefined;
  onRing: (ring: Ring) => void;
}

/** A phone gives the first pair, and a browser the second. A keyboard or screen reader has no `pageX`. */
type TapPlace = Partial<Record<'locationX' | 'locationY' | 'offsetX' | 'offsetY' | 'pageX', number>>;

/** A full-size photo that is ringed where it is tapped. */
export function PhotoRinger({ id, ring, onRing }: Props): ReactElement {
  const frame = useRef<Size>(null);
  const picture = useRef<Size>(null);
  const ringAt = ({ nativeEvent }: GestureResponderEvent): void => {
    if (!frame.current || !picture.current) return;
    const tap: TapPlace = nativeEvent;
    const tapped = { x: tap.locationX ?? tap.offsetX ?? 0, y: tap.locationY ?? tap.offsetY ?? 0 };
    const point = tap.pageX ? pointOnPicture(tapped, frame.current, picture.current) : { x: 0.5, y: 0.5 };
    if (!point) return;
    tapFeedback();
    onRing({ photoId: id, ...point });
  };
  return (
    <Touchable
      aria-label={t('app.photos.ringHelp')}
      onLayout={({ nativeEvent }) => (frame.current = nativeEvent.layout)}
      onPress={ringAt}
      style={styles.fill}
    >
      <Photo id={id} size="full" ring={ring} onLoad={(size) => (picture.current = size)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
