import { addMonths, formatMonth, monthOf, monthReportHtml, t, type MonthReport } from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Card } from '../../components/controls/Card';
import { Lookup } from '../../components/controls/Lookup';
import { Body, Screen } from '../../components/controls/Screen';
import { Stepper } from '../../components/controls/Stepper';
import { sharePdf } from '../../device/print';
import { useAttempt } from '../../hooks/useAttempt';
import { useMonthReport } from '../../hooks/useMonthReport';
import { useToday } from '../../hooks/useNow';
import { EmailSchedules } from './EmailSchedules';
import { MonthFigures } from './MonthFigures';

function Export({ report }: { report: MonthReport }): ReactElement {
  const { run, isBusy, error } = useAttempt(t('app.reports.exportFailed'));
  const share = (): Promise<void> => sharePdf(monthReportHtml(report), `tyre-report-${report.ym}`);
  return (
    <>
      <Callout message={error} />
      <Button
        icon="share-outline"
        label={t('app.reports.exportPdf')}
        isBusy={isBusy}
        onPress={() => run(share)}
      />
    </>
  );
}

export function MonthSummary(): ReactElement {
  const thisMonth = monthOf(useToday());
  const [ym, setYm] = useState(thisMonth);
  const { data, error, refetch } = useMonthReport(ym);
  // Figures that could not be refreshed are not shown as if they were current.
  const report = error ? undefined : data;
  return (
    <Screen isTab title={t('app.tab.Reports')} footer={report && <Export report={report} />}>
      <Body>
        <Card style={{ padding: 4 }}>
          <Stepper
            value={formatMonth(ym)}
            backLabel={t('app.reports.previousMonth')}
            forwardLabel={t('app.reports.nextMonth')}
            isAtEnd={ym >= thisMonth}
            onStep={(months) => setYm(addMonths(ym, months))}
          />
        </Card>
        {report ? (
          <>
            <MonthFigures key={ym} report={report} />
            <EmailSchedules />
          </>
        ) : (
          <Lookup title={t('app.reports.failed')} error={error} onRetry={() => void refetch()} />
        )}
      </Body>
    </Screen>
  );
}
