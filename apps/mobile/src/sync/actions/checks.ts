/** What the server would refuse is refused before it is queued, while the form is still open. */
import { refusal, t } from '@fleet-tyres/shared';

export function assertAllowed(isAllowed: boolean): asserts isAllowed {
  if (!isAllowed) throw refusal('forbidden', t('outbox.notAllowed'));
}
