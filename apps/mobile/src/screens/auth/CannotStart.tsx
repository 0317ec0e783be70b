import { t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Placeholder } from '../../components/controls/Placeholder';
import { SignInLayout } from './SignInLayout';

interface Props {
  reason: 'noServer' | 'otherTab' | 'unreadable';
  onRetry?: () => void;
}

export function CannotStart({ reason, onRetry }: Props): ReactElement {
  return (
    <SignInLayout>
      <Placeholder
        icon="alert-circle-outline"
        title={t(`app.start.${reason}`)}
        help={t(`app.start.${reason}Help`)}
        onRetry={onRetry}
      />
    </SignInLayout>
  );
}
