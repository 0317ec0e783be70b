import { CameraOutlined } from '@ant-design/icons';
import { t } from '@fleet-tyres/shared';
import { Button, Form, Upload } from 'antd';
import { useState, type ReactNode } from 'react';
import { v4 } from 'uuid';
import { asJpeg, dataUrlOf } from '../../api/photos';

export interface ChosenPhoto {
  id: string;
  file: Blob;
  url: string;
}

interface Props {
  photo: ChosenPhoto | null;
  onChange: (photo: ChosenPhoto | null) => void;
}

export function PhotoField({ photo, onChange }: Props): ReactNode {
  const [problem, setProblem] = useState<string>();

  async function choose(original: File): Promise<false> {
    try {
      const file = await asJpeg(original);
      onChange({ id: v4(), file, url: await dataUrlOf(file) });
      setProblem(undefined);
    } catch {
      setProblem(t('portal.defects.notAPhoto'));
    }
    return false;
  }

  return (
    <Form.Item
      label={t('portal.defects.photoLabel')}
      help={problem}
      validateStatus={problem ? 'error' : undefined}
    >
      {photo ? (
        <div className="row photos">
          <img src={photo.url} alt={t('report.record.photo', { number: 1 })} width={88} height={88} />
          <Button onClick={() => onChange(null)}>{t('portal.defects.removePhoto')}</Button>
        </div>
      ) : (
        <Upload accept="image/*" showUploadList={false} beforeUpload={choose}>
          <Button icon={<CameraOutlined aria-hidden />}>{t('portal.defects.choosePhoto')}</Button>
        </Upload>
      )}
    </Form.Item>
  );
}
