import { TONE_OF, t, type ReadingStatus, type Tone } from '@fleet-tyres/shared';
import type { ReactNode } from 'react';

export function Pill({ tone, children }: { tone: Tone; children: string }): ReactNode {
  return <span className={`pill ${tone}`}>{children}</span>;
}

/** `otherwise` is shown where nothing gave a status. */
export function ReadingPill({
  status,
  otherwise,
}: {
  status?: ReadingStatus | null;
  otherwise: string;
}): ReactNode {
  return (
    <Pill tone={status ? TONE_OF[status] : 'neutral'}>
      {status ? t(`readingStatus.${status}`) : otherwise}
    </Pill>
  );
}
