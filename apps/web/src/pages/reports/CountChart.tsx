import type { Tone } from '@fleet-tyres/shared';
import type { ReactNode } from 'react';
import { Bar, BarChart, LabelList, XAxis, YAxis } from 'recharts';

export function CountChart({ bars }: { bars: { label: string; count: number; tone: Tone }[] }): ReactNode {
  const data = bars.map(({ label, count, tone }) => ({ label, count, fill: `var(--${tone}-shape)` }));
  return (
    <div role="img" aria-label={bars.map(({ label, count }) => `${label}: ${count}`).join(', ')}>
      <BarChart
        responsive
        width="100%"
        height={190}
        data={data}
        margin={{ top: 22 }}
        accessibilityLayer={false}
      >
        <XAxis
          dataKey="label"
          interval={0}
          tickLine={false}
          stroke="var(--line)"
          tick={{ fill: 'var(--quietWords)' }}
        />
        <YAxis hide domain={[0, (most: number) => Math.max(most, 1)]} />
        <Bar dataKey="count" maxBarSize={64} minPointSize={2} radius={[6, 6, 0, 0]} isAnimationActive={false}>
          <LabelList dataKey="count" position="top" fill="var(--words)" fontWeight={700} />
        </Bar>
      </BarChart>
    </div>
  );
}
