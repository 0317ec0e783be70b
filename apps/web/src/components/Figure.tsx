import type { Tone } from '@fleet-tyres/shared';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface Props {
  label: string;
  value: string | number;
  note?: string;
  tone?: Tone;
  /** The list behind the figure. */
  to?: string;
}

export function Figure({ label, value, note, tone, to }: Props): ReactNode {
  const className = `panel figure ${tone ?? ''}`;
  const content = (
    <>
      <span>{label}</span> <strong>{value}</strong> {note && <span className="quiet">{note}</span>}
    </>
  );
  return to ? (
    <Link className={className} to={to}>
      {content}
    </Link>
  ) : (
    <div className={className}>{content}</div>
  );
}
