import {
  SEVERITIES,
  TONE_OF,
  completionSummary,
  dueSoFarFigure,
  esgRows,
  formatFigure,
  overlookedReasons,
  t,
  type MonthReport,
} from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Card, Fact, Heading } from '../../components/controls/Card';
import { DoNotDrive } from '../../components/fleet/DoNotDrive';
import { Column, Row } from '../../components/controls/Layout';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { Bars } from './Bars';

const FIRST_OVERLOOKED = 5;
const MORE_OVERLOOKED = 50;

function Overlooked({ vehicles }: { vehicles: MonthReport['overlooked'] }): ReactElement {
  const navigation = useNavigation();
  const [shown, setShown] = useState(FIRST_OVERLOOKED);
  return (
    <Card>
      <Heading>{`${t('report.overlooked')} (${vehicles.length})`}</Heading>
      {vehicles.length === 0 && <Text tone="neutral">{t('report.noneOverlooked')}</Text>}
      {vehicles.slice(0, shown).map((vehicle) => (
        <Touchable
          key={vehicle.vehicleId}
          onPress={() => navigation.navigate('VehicleDetail', { id: vehicle.vehicleId })}
        >
          <Row wrap>
            <Text variant="strong" tone="brand">
              {vehicle.registration}
            </Text>
            <DoNotDrive vehicleId={vehicle.vehicleId} />
          </Row>
          <Text variant="small" tone="neutral">
            {overlookedReasons(vehicle)}
          </Text>
        </Touchable>
      ))}
      {vehicles.length > shown && (
        <Button kind="plain" label={t('app.showMore')} onPress={() => setShown(shown + MORE_OVERLOOKED)} />
      )}
    </Card>
  );
}

export function MonthFigures({ report }: { report: MonthReport }): ReactElement {
  const soFar = dueSoFarFigure(report);
  return (
    <>
      <Card>
        <Heading>{t('report.compliance')}</Heading>
        <Text variant="figure" tone="brand">
          {formatFigure(report.compliancePct, '%')}
        </Text>
        <Text tone="neutral">{completionSummary(report)}</Text>
        {soFar && <Text variant="strong">{t('report.dueSoFarLine', soFar)}</Text>}
        <Bars
          bars={[
            { label: t('report.scheduled'), value: report.scheduled, tone: 'brand' },
            { label: t('report.completed'), value: report.completed, tone: 'good' },
          ]}
        />
      </Card>
      <Overlooked vehicles={report.overlooked} />
      <Card>
        <Heading>{t('app.tab.Defects')}</Heading>
        <Fact label={t('report.defectsRaised')} value={String(report.defectsRaised)} />
        <Fact label={t('report.defectsResolved')} value={String(report.defectsResolved)} />
        <Fact label={t('report.meanTimeToResolve')} value={formatFigure(report.meanHoursToResolve, ' h')} />
      </Card>
      <Card>
        <Heading>{t('report.raisedBySeverity')}</Heading>
        <Bars
          bars={[...SEVERITIES].reverse().map((severity) => ({
            label: t(`severity.${severity}`),
            value: report.raisedBySeverity[severity],
            tone: TONE_OF[severity],
          }))}
        />
      </Card>
      <Card style={{ gap: 14 }}>
        <Heading>{t('report.esg.title')}</Heading>
        {esgRows(report).map(({ label, value, previous, note }) => (
          <Column key={label} gap={0}>
            <Text variant="strong">{label}</Text>
            <Text>
              <Text variant="title">{value}</Text>
              <Text tone="neutral">{`  ${t('app.reports.lastMonth', { value: previous })}`}</Text>
            </Text>
            {note && (
              <Text variant="small" tone="neutral">
                {note}
              </Text>
            )}
          </Column>
        ))}
      </Card>
    </>
  );
}
