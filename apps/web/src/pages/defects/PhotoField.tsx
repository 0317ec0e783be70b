import { CameraOutlined } from '@ant-design/icons';
import { describePhotoProblem, t } from '@fleet-tyres/shared';
import { shrinkInBrowser } from '@fleet-tyres/shared/browser-photo';
import { Button, Upload } from 'antd';
import { useState, type ReactNode } from 'react';
import { v4 } from 'uuid';
import { dataUrlOf } from '../../api/photos';

export interface ChosenPhoto {
  id: string;
  /** A promise, so that a form sent while the photo is being shrunk waits for it. */
  file: Promise<Blob>;
}

/** Given by the `Form.Item` around it. */
interface Props {
  value?: ChosenPhoto | null;
  onChange?: (photo: ChosenPhoto | null) => void;
}

export function PhotoField({ value, onChange }: Props): ReactNode {
  const [preview, setPreview] = useState<{ url?: string; problem?: string }>({});

  function choose(original: File): false {
    const file = shrinkInBrowser(original);
    setPreview({});
    onChange?.({ id: v4(), file });
    file.then(dataUrlOf).then(
      (url) => setPreview({ url }),
      (error: unknown) => {
        setPreview({ problem: describePhotoProblem(error) });
        onChange?.(null);
      },
    );
    return false;
  }

  if (value && preview.url) {
    return (
      <div className="row photos">
        <img src={preview.url} alt={t('report.record.photo', { number: 1 })} width={88} height={88} />
        <Button onClick={() => onChange?.(null)}>{t('portal.defects.removePhoto')}</Button>
      </div>
    );
  }
  return (
    <>
      <Upload accept="image/*" showUploadList={false} beforeUpload={choose}>
        <Button icon={<CameraOutlined aria-hidden />} loading={Boolean(value)}>
          {t('portal.defects.choosePhoto')}
        </Button>
      </Upload>
      <div role="alert" className="warning">
        {preview.problem}
      </div>
    </>
  );
}
