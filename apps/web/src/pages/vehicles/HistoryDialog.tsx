import { addDays, allPages, t, vehicleHistoryHtml, type Vehicle } from '@fleet-tyres/shared';
import { printHtml } from '@fleet-tyres/shared/print-frame';
import { DatePicker, Form, Modal } from 'antd';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/session';
import { useMe } from '../../hooks/useMe';
import { useDepots } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';

/** How long operators in Great Britain keep maintenance records. */
const USUAL_MONTHS = 15;
const DATE = 'YYYY-MM-DD';

/** They come newest first, so the pages stop once one reaches back past the day, in any time zone. */
const inspectionsSince = (vehicleId: string, from: string) =>
  allPages(async (after) => {
    const { items, next } = await api.listInspections({ query: { vehicleId, after, limit: 100 } });
    return { items, next: items.some(({ finishedAt }) => finishedAt < addDays(from, -1)) ? null : next };
  });

export function HistoryDialog({ vehicle, onClose }: { vehicle: Vehicle; onClose: () => void }): ReactNode {
  const { organisation, today } = useMe();
  const depotName = useDepots().data?.find(({ id }) => id === vehicle.depotId)?.name;
  const [dates, setDates] = useState({
    from: dayjs(today).subtract(USUAL_MONTHS, 'month').format(DATE),
    to: today,
  });
  const isBackwards = dates.from > dates.to;
  const printing = useTask(async () => {
    const [inspections, defects] = await Promise.all([
      inspectionsSince(vehicle.id, dates.from),
      allPages((after) => api.searchDefects({ query: { vehicleId: vehicle.id, after } })),
    ]);
    await printHtml(vehicleHistoryHtml({ vehicle, depotName, organisation, ...dates, inspections, defects }));
    onClose();
  });

  return (
    <Modal
      open
      title={t('portal.vehicles.historyTitle', { registration: vehicle.registration })}
      mask={{ closable: false }}
      okText={t('portal.print')}
      okButtonProps={{ disabled: isBackwards }}
      confirmLoading={printing.loading}
      onOk={printing.onClick}
      onCancel={onClose}
    >
      <p>{t('portal.vehicles.historyHelp')}</p>
      <Form layout="vertical" className="row">
        {(['from', 'to'] as const).map((end) => (
          <Form.Item key={end} label={t(`portal.vehicles.${end}`)} htmlFor={`history-${end}`}>
            <DatePicker
              id={`history-${end}`}
              allowClear={false}
              format={['D MMM YYYY', 'D/M/YYYY', 'DD/MM/YYYY', DATE]}
              value={dayjs(dates[end])}
              onChange={(day) => day && setDates({ ...dates, [end]: day.format(DATE) })}
            />
          </Form.Item>
        ))}
      </Form>
      {isBackwards && (
        <div role="alert" className="warning">
          {t('portal.vehicles.backwards')}
        </div>
      )}
    </Modal>
  );
}
