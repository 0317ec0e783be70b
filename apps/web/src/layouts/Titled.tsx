import { t } from '@fleet-tyres/shared';
import { useEffect, type ReactNode } from 'react';
import { useUrgentCount } from '../hooks/useWorkshop';

interface Props {
  title: string;
  /** Stands opposite the title. */
  actions?: ReactNode;
  children: ReactNode;
}

function WindowTitle({ title }: { title: string }): null {
  const count = useUrgentCount();
  useEffect(() => {
    document.title = `${count > 0 ? `(${count}) ` : ''}${title} · ${t('product')}`;
    return () => void (document.title = t('product'));
  }, [title, count]);
  return null;
}

export function TitledPage({ title, actions, children }: Props): ReactNode {
  return (
    <div className="stack">
      <WindowTitle title={title} />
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
