import { LeftOutlined, PrinterOutlined, RightOutlined } from '@ant-design/icons';
import { addMonths, monthOf, monthReportHtml, monthSchema, reportPeriod, t } from '@fleet-tyres/shared';
import { printHtml } from '@fleet-tyres/shared/print-frame';
import { Button } from 'antd';
import type { ReactNode } from 'react';
import { Fetched } from '../../components/Fetched';
import { MonthPicker } from '../../components/pickers';
import { useFilters } from '../../hooks/useFilters';
import { useMe } from '../../hooks/useMe';
import { useMonthReport } from '../../hooks/useRecords';
import { TitledPage } from '../../layouts/Titled';
import { MonthFigures } from './MonthFigures';

export default function MonthEnd(): ReactNode {
  const thisMonth = monthOf(useMe().today);
  const { read, write } = useFilters();
  const ym = read('month', monthSchema) ?? thisMonth;
  const query = useMonthReport(ym);
  const { data: report } = query;
  const step = (months: number) => () => write({ month: addMonths(ym, months) });
  return (
    <TitledPage
      title={t('portal.reports.title')}
      actions={
        <Button
          type="primary"
          icon={<PrinterOutlined aria-hidden />}
          disabled={!report}
          onClick={() => report && void printHtml(monthReportHtml(report))}
        >
          {t('portal.print')}
        </Button>
      }
    >
      <div className="row month-steps">
        <Button
          icon={<LeftOutlined aria-hidden />}
          aria-label={t('portal.reports.earlier')}
          onClick={step(-1)}
        />
        <MonthPicker ym={ym} latest={thisMonth} onChange={(month) => write({ month })} />
        <Button
          icon={<RightOutlined aria-hidden />}
          aria-label={t('portal.reports.later')}
          disabled={ym >= thisMonth}
          onClick={step(1)}
        />
        {report && <span className="quiet">{reportPeriod(report)}</span>}
      </div>
      <Fetched key={ym} from={query}>
        {(shown) => <MonthFigures report={shown} />}
      </Fetched>
    </TitledPage>
  );
}
