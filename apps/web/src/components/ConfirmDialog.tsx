import { t } from '@fleet-tyres/shared';
import { Alert, Modal } from 'antd';
import type { ReactNode } from 'react';
import { useSingleMutation } from '../hooks/useSingleMutation';

interface Props {
  title: string;
  detail: string;
  confirm: string;
  cancel?: string;
  act: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before something that cannot be undone, and stays open to say why if it is refused. */
export function ConfirmDialog({
  title,
  detail,
  confirm,
  cancel = t('portal.cancel'),
  act,
  onClose,
}: Props): ReactNode {
  const { mutate, isPending, error } = useSingleMutation({ mutationFn: act, onSuccess: onClose });
  return (
    <Modal
      open
      title={title}
      mask={{ closable: false }}
      okText={confirm}
      cancelText={cancel}
      okButtonProps={{ danger: true }}
      confirmLoading={isPending}
      onOk={() => mutate()}
      onCancel={onClose}
    >
      <p>{detail}</p>
      {error && <Alert type="error" showIcon title={error.message} />}
    </Modal>
  );
}
