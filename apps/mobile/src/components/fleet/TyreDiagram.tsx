import {
  TONE_OF,
  axlesOf,
  placeOf,
  positionName,
  t,
  type Condition,
  type Place,
  type TyreCondition,
} from '@fleet-tyres/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { tapFeedback } from '../../device/haptics';
import { RADIUS, TARGET, usePalette } from '../../theme';
import { Icon, type IconName } from '../controls/Icon';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { READING_ICONS } from './ReadingPill';

/** A reading that is being taken has no stored figures yet. */
export type TyreMark = Condition & Partial<Pick<TyreCondition, 'tyre'>>;

interface Props {
  layoutCode: string;
  markOf?: (code: string) => TyreMark | undefined;
  chosen?: string | null;
}

// Four glove-sized tyres fit across a card on a 320 px screen.
const WIDTH = 256;
const NOSE = 30;
const PITCH = 66;
const TYRE_HEIGHT = 56;
const LEFT_OF: Record<Place, number> = { LO: 2, LI: 54, RI: 154, RO: 206 };

const heightOf = (layoutCode: string): number => NOSE + axlesOf(layoutCode).length * PITCH;

const tyresOf = (layoutCode: string): { code: string; left: number; top: number }[] =>
  axlesOf(layoutCode).flatMap((codes, axle) =>
    codes.map((code) => ({ code, left: LEFT_OF[placeOf(code)], top: NOSE + axle * PITCH })),
  );

const Chassis = memo(function Chassis({ layoutCode }: Pick<Props, 'layoutCode'>): ReactElement {
  const palette = usePalette();
  const axles = axlesOf(layoutCode).map((_, axle) => `M26 ${NOSE + axle * PITCH + 24}h204v8H26Z`);
  return (
    <>
      <Path d={axles.join('')} fill={palette.line} />
      <Path
        d={`M108 ${heightOf(layoutCode) - 2}V26H84V16Q84 2 100 2H156Q172 2 172 16V26H148V${heightOf(layoutCode) - 2}Z`}
        fill={palette.neutral.tint}
        stroke={palette.line}
        strokeWidth={2}
      />
    </>
  );
});

const Tyre = memo(Rect);

/** The vehicle from above, front at the top. Small, it is a picture with no labels. */
export function TyreDrawing({
  layoutCode,
  markOf,
  chosen,
  width = WIDTH,
}: Props & { width?: number }): ReactElement {
  const palette = usePalette();
  const height = heightOf(layoutCode);
  const isSmall = width < WIDTH;
  return (
    <Svg width={width} height={(height * width) / WIDTH} viewBox={`0 0 ${WIDTH} ${height}`} aria-hidden>
      <Chassis layoutCode={layoutCode} />
      {tyresOf(layoutCode).map(({ code, left, top }) => {
        const status = markOf?.(code)?.status;
        const hue = palette[status ? TONE_OF[status] : 'neutral'];
        const isChosen = code === chosen;
        return (
          <Tyre
            key={code}
            transform={`translate(${left} ${top})`}
            width={TARGET}
            height={TYRE_HEIGHT}
            rx={10}
            fill={isChosen ? palette.brand.ink : isSmall ? hue.shape : hue.tint}
            stroke={isChosen ? palette.brand.ink : hue.shape}
            strokeWidth={3}
          />
        );
      })}
    </Svg>
  );
}

/** The workshop has been at it since it was measured, and left no figures. */
const awaitsReading = ({ tyre, severity }: TyreMark): boolean =>
  !severity && Boolean(tyre?.repairedAt) && (!tyre?.refit || tyre.status === null);

const iconOf = (mark: TyreMark): IconName | null =>
  awaitsReading(mark) ? 'build' : mark.status && READING_ICONS[mark.status];

function describe(code: string, layoutCode: string, mark: TyreMark | undefined): string {
  const repair = mark?.status && awaitsReading(mark) && t('app.vehicles.detail.repairedMark');
  const defect = mark?.severity && t('app.diagram.openDefect');
  return [code, positionName(code, layoutCode), mark?.label, repair, defect].filter(Boolean).join(', ');
}

export function TyreDiagram({
  onPress,
  ...props
}: Props & { onPress: (code: string) => void }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.frame}>
      <TyreDrawing {...props} />
      <Text variant="label" tone="neutral" allowFontScaling={false} style={styles.front}>
        {t('app.diagram.front')}
      </Text>
      {tyresOf(props.layoutCode).map(({ code, left, top }) => {
        const mark = props.markOf?.(code);
        const icon = mark && iconOf(mark);
        const isChosen = code === props.chosen;
        const color = isChosen ? palette.onInk : palette[mark?.status ? TONE_OF[mark.status] : 'neutral'].ink;
        return (
          <Touchable
            key={code}
            aria-label={describe(code, props.layoutCode, mark)}
            {...(props.chosen !== undefined && { role: 'radio', 'aria-checked': isChosen })}
            onPress={() => {
              tapFeedback();
              onPress(code);
            }}
            style={[styles.tyre, { left, top }]}
          >
            <Text variant="label" color={color} allowFontScaling={false} style={styles.code}>
              {code}
            </Text>
            {icon && <Icon name={icon} color={color} size={18} />}
            {mark?.severity && (
              <View style={[styles.flag, { backgroundColor: palette.danger.ink }]}>
                <Icon name="flag" color={palette.onInk} size={12} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, alignSelf: 'center' },
  front: { position: 'absolute', top: 4, width: WIDTH, textAlign: 'center' },
  tyre: {
    position: 'absolute',
    width: TARGET,
    height: TYRE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  code: { fontSize: 12 },
  flag: { position: 'absolute', top: -9, right: -3, padding: 3, borderRadius: RADIUS.pill },
});
