import { t } from '@fleet-tyres/shared';
import { Button } from 'antd';
import type { MouseEvent, ReactNode } from 'react';

interface Props {
  label: string;
  /** The row's subject, which tells a screen reader one row's button from the next. */
  name: string;
  loading?: boolean;
  onClick: (event: MouseEvent) => void;
}

export function RowAction({ label, name, ...button }: Props): ReactNode {
  return (
    <Button aria-label={t('portal.actionOn', { action: label, name })} {...button}>
      {label}
    </Button>
  );
}
