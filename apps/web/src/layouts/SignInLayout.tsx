import { t } from '@fleet-tyres/shared';
import type { PropsWithChildren, ReactNode } from 'react';
import mark from '../mark.svg';

/** The centred card that is shown until someone is signed in. */
export function SignInLayout({ children }: PropsWithChildren): ReactNode {
  return (
    <main className="doorstep">
      <div className="panel">
        <img src={mark} alt="" width={56} height={56} />
        <h1>{t('product')}</h1>
        {children}
      </div>
    </main>
  );
}
