import { t } from '@fleet-tyres/shared';
import type { ReactNode } from 'react';
import { Link, type To } from 'react-router';

interface Props {
  registration: string;
  isGrounded: boolean;
  to?: To;
}

/** A vehicle's registration, with the warning that goes wherever the vehicle appears. */
export function Plate({ registration, isGrounded, to }: Props): ReactNode {
  return (
    <span className="row tight">
      <strong>{to ? <Link to={to}>{registration}</Link> : registration}</strong>
      {isGrounded && <span className="pill solid danger">{t('doNotDrive')}</span>}
    </span>
  );
}
