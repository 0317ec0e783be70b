import type { Tone } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { Fact } from '../../components/controls/Card';
import { Column } from '../../components/controls/Layout';
import { usePalette } from '../../theme';

const HEIGHT = 12;

/** A bar chart. Each bar's name and value are text, so it needs no legend. */
export function Bars({ bars }: { bars: { label: string; value: number; tone: Tone }[] }): ReactElement[] {
  const palette = usePalette();
  const longest = Math.max(1, ...bars.map(({ value }) => value));
  return bars.map(({ label, value, tone }) => (
    <Column key={label} gap={2}>
      <Fact label={label} value={String(value)} />
      <Svg width="100%" height={HEIGHT} aria-hidden>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={palette.neutral.tint} />
        <Rect
          width={`${(value / longest) * 100}%`}
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={palette[tone].shape}
        />
      </Svg>
    </Column>
  ));
}
