import { InboxOutlined } from '@ant-design/icons';
import { newVehicleValues, readTarget, t, type ColumnMatch, type Depot } from '@fleet-tyres/shared';
import { Alert, Button, Modal, Progress, Spin, Upload } from 'antd';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../hooks/useMe';
import { ColumnChoices, DefaultChoices, type RowDefaults } from './ImportChoices';
import { ImportResult } from './ImportResult';
import { useVehicleImport, type ChosenFile } from './useVehicleImport';

export default function ImportDialog({
  depots,
  onClose,
}: {
  depots: Depot[];
  onClose: () => void;
}): ReactNode {
  const { user, organisation } = useMe();
  const unit = organisation.pressureUnit;
  const [chosen, setChosen] = useState<ChosenFile | null>(null);
  const [columns, setColumns] = useState<ColumnMatch>({});
  const [defaults, setDefaults] = useState((): RowDefaults => {
    const { type, depotId } = newVehicleValues([], depots, user, unit);
    return { type, depotId, pressure: '' };
  });

  const { pressure, layoutCode = '', ...rest } = defaults;
  const target = pressure.trim() ? readTarget(pressure, unit) : null;
  const fields = {
    ...rest,
    layoutCode,
    targetKpa: String(target?.value ?? ''),
    columns: JSON.stringify(columns),
  };
  const { result, stage, progress, error, start } = useVehicleImport(chosen, target?.error ? null : fields);
  const isChoosing = stage === 'choosing' || stage === 'checking';
  const template = `data:text/csv;charset=utf-8,${encodeURIComponent(`\ufeff${t('vehicleImport.template', { unit })}\r\n`)}`;

  return (
    <Modal
      open
      width={900}
      title={t('portal.vehicles.import.title')}
      mask={{ closable: false }}
      okText={t('portal.vehicles.import.start')}
      okButtonProps={{ disabled: stage === 'checking' || !result?.added || Boolean(target?.error) }}
      confirmLoading={stage === 'importing'}
      footer={
        stage === 'done' ? (
          <Button type="primary" onClick={onClose}>
            {t('portal.vehicles.import.done')}
          </Button>
        ) : undefined
      }
      onOk={start}
      onCancel={onClose}
    >
      <div className="stack">
        {isChoosing && (
          <>
            <Upload.Dragger
              accept=".csv,.tsv,.txt,.xlsx,.xls"
              showUploadList={false}
              beforeUpload={(file) => {
                setChosen({ key: file.uid, name: file.name, file });
                setColumns({});
                return false;
              }}
            >
              <InboxOutlined aria-hidden />{' '}
              {chosen
                ? t('portal.vehicles.import.another', { name: chosen.name })
                : t('portal.vehicles.import.choose')}
            </Upload.Dragger>
            {!result && (
              <div>
                {t('portal.vehicles.import.help')}{' '}
                <a href={template} download="fleet-list.csv">
                  {t('portal.vehicles.import.template')}
                </a>
              </div>
            )}
          </>
        )}
        {isChoosing && result && (
          <>
            <ColumnChoices
              headings={result.headings}
              columns={{ ...result.columns, ...columns }}
              onChange={(change) => setColumns({ ...columns, ...change })}
            />
            <DefaultChoices
              defaults={defaults}
              pressureError={target?.error}
              onChange={(change) => setDefaults({ ...defaults, ...change })}
            />
          </>
        )}
        {error && (
          <Alert
            type="error"
            showIcon
            title={error.message}
            description={result && t('portal.vehicles.import.again')}
          />
        )}
        {stage === 'checking' && (
          <div role="status" className="row">
            <Spin size="small" /> {t('portal.vehicles.import.checking')}
          </div>
        )}
        {stage === 'importing' && (
          <Progress
            aria-label={t('portal.vehicles.import.title')}
            status="active"
            percent={Math.round(progress * 100)}
          />
        )}
        {result && (stage === 'choosing' || stage === 'done') && (
          <ImportResult result={result} isDone={stage === 'done'} />
        )}
      </div>
    </Modal>
  );
}
