import { t } from '@fleet-tyres/shared';
import type { Question } from '../../hooks/useQuestion';

export const eraseQuestion = (name: string): Required<Question> => ({
  title: t('portal.deletions.confirmTitle', { name }),
  detail: t('portal.deletions.confirmDetail'),
  confirm: t('portal.deletions.confirm'),
});
