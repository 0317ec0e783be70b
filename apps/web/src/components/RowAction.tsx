import { t } from '@fleet-tyres/shared';
import { Button } from 'antd';
import type { ReactNode } from 'react';

interface Props {
  label: string;
  /** The row's subject, which tells a screen reader one row's button from the next. */
  name: string;
  onClick: () => void;
}

export function RowAction({ label, name, onClick }: Props): ReactNode {
  return (
    <Button aria-label={t('portal.actionOn', { action: label, name })} onClick={onClick}>
      {label}
    </Button>
  );
}
