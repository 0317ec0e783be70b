import { t } from '@fleet-tyres/shared';
import { App } from 'antd';

export interface Question {
  title: string;
  detail?: string;
  confirm: string;
}

export const DISCARD: Question = { title: t('portal.discard.title'), confirm: t('portal.discard.confirm') };

/** Asks from within a form. The answer is false if the user goes back to it. */
export function useQuestion(): (question: Question) => Promise<boolean> {
  const { modal } = App.useApp();
  return ({ title, detail, confirm }) =>
    new Promise((answer) => {
      modal.confirm({
        title,
        content: detail,
        okText: confirm,
        cancelText: t('portal.discard.keep'),
        // Enter pressed twice must not answer yes.
        focusable: { autoFocusButton: 'cancel' },
        onOk: () => answer(true),
        onCancel: () => answer(false),
      });
    });
}
