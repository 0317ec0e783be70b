import { t } from '@fleet-tyres/shared';
import { useEffect, type ReactNode } from 'react';

interface Props {
  title: string;
  /** Stands opposite the title. */
  actions?: ReactNode;
  children: ReactNode;
}

export function TitledPage({ title, actions, children }: Props): ReactNode {
  useEffect(() => {
    document.title = `${title} · ${t('product')}`;
    return () => void (document.title = t('product'));
  }, [title]);
  return (
    <div className="stack">
      <div className="heading-row">
        <h1>{title}</h1>
        <div className="row">{actions}</div>
      </div>
      {children}
    </div>
  );
}

export function TitledPart({ title, actions, children, isPanel }: Props & { isPanel?: boolean }): ReactNode {
  return (
    <section className={isPanel ? 'part panel' : 'part'} aria-label={title}>
      <div className="heading-row">
        <h2>{title}</h2>
        {actions}
      </div>
      {children}
    </section>
  );
}
