import { t } from '@fleet-tyres/shared';
import { Alert, Form, Modal } from 'antd';
import { useRef, type ReactNode } from 'react';
import { useCheckedForm, type CheckedFormOptions } from '../hooks/useCheckedForm';
import { useLeaveQuestion } from '../hooks/useLeaveQuestion';
import { DISCARD, useQuestion } from '../hooks/useQuestion';

interface Props<Values, Checked> extends CheckedFormOptions<Values, Checked> {
  title: string;
  confirm?: string;
  isDangerous?: boolean;
  width?: number;
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is mounted. It closes once saved, and keeps what was typed when saving fails. */
export function FormDialog<Values extends object, Checked>(props: Props<Values, Checked>): ReactNode {
  const {
    title,
    confirm = t('portal.save'),
    isDangerous,
    width,
    onClose,
    children,
    save,
    ...options
  } = props;
  const ask = useQuestion();
  const checked = useCheckedForm({ ...options, save: (...entry) => save(...entry).then(onClose) });
  // Closing may change the address, which must not ask a second time.
  const isDiscarded = useRef(false);
  useLeaveQuestion(() => !isDiscarded.current && checked.hasUnsaved());

  async function leave(): Promise<void> {
    if (checked.isSaving || (checked.hasUnsaved() && !(await ask(DISCARD)))) return;
    isDiscarded.current = true;
    onClose();
  }

  return (
    <Modal
      open
      title={title}
      width={width}
      // The second half of a double click on the button that opened it lands on the mask.
      mask={{ closable: false }}
      okText={confirm}
      okButtonProps={{ htmlType: 'submit', form: checked.props.name, danger: isDangerous }}
      confirmLoading={checked.isSaving}
      onCancel={() => void leave()}
    >
      <Form {...checked.props}>{children}</Form>
      {checked.failure && <Alert type="error" showIcon title={checked.failure} description={checked.doubt} />}
    </Modal>
  );
}
