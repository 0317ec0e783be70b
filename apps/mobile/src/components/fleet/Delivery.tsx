import { isUnresolved, isUrgent, t, type Tone } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { useSelected } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import type { LocalDefect } from '../../sync/contract';
import type { IconName } from '../controls/Icon';
import { Pill } from '../controls/Pill';

type Delivery = LocalDefect['delivery'];

export const DELIVERY_LOOK: Record<Delivery, { tone: Tone; icon: IconName }> = {
  waiting: { tone: 'caution', icon: 'time-outline' },
  held: { tone: 'caution', icon: 'pause-circle-outline' },
  sending: { tone: 'brand', icon: 'cloud-upload-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  sent: { tone: 'good', icon: 'checkmark-circle' },
};

/** The workshop cannot know of it yet, and it is too serious to wait. */
export const needsTelling = (defect: LocalDefect): boolean =>
  defect.delivery !== 'sent' && isUrgent(defect) && isUnresolved(defect);

/** It waits for the user to sign in again, and not for a signal. */
export function useAwaitsSignIn(delivery: Delivery): boolean {
  const { status } = useWorkspace();
  return useSelected(status, () => delivery === 'waiting' && status.get().isPaused);
}

export const useDeliveryWords = (delivery: Delivery): string =>
  t(`app.delivery.${useAwaitsSignIn(delivery) ? 'paused' : delivery}`);

export function DeliveryPill({ delivery }: { delivery: Delivery }): ReactElement {
  return <Pill label={useDeliveryWords(delivery)} {...DELIVERY_LOOK[delivery]} />;
}
