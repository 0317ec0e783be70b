import { t } from '@fleet-tyres/shared';
import { Alert, App, Form, Modal } from 'antd';
import type { ReactNode } from 'react';
import { useCheckedForm, type CheckedFormOptions } from '../hooks/useCheckedForm';

interface Props<Values, Checked> extends CheckedFormOptions<Values, Checked> {
  title: string;
  confirm?: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is mounted. It closes once saved, and keeps what was typed when saving fails. */
export function FormDialog<Values extends object, Checked>(props: Props<Values, Checked>): ReactNode {
  const { title, confirm = t('portal.save'), onClose, children, save, ...options } = props;
  const { modal } = App.useApp();
  const checked = useCheckedForm({ ...options, save: (...entry) => save(...entry).then(onClose) });

  function leave(): void {
    if (checked.isSaving) return;
    if (!checked.props.form.isFieldsTouched()) return onClose();
    modal.confirm({
      title: t('portal.discard.title'),
      okText: t('portal.discard.confirm'),
      cancelText: t('portal.discard.keep'),
      onOk: onClose,
    });
  }

  return (
    <Modal
      open
      title={title}
      okText={confirm}
      okButtonProps={{ htmlType: 'submit', form: checked.props.name }}
      confirmLoading={checked.isSaving}
      onCancel={leave}
    >
      <Form {...checked.props}>{children}</Form>
      {checked.failure && <Alert type="error" showIcon title={checked.failure} />}
    </Modal>
  );
}
