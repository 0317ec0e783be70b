import { TONE_OF, positionName, t, type Severity } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Icon } from '../../components/controls/Icon';
import { Column, Row } from '../../components/controls/Layout';
import { Pill } from '../../components/controls/Pill';
import { Text } from '../../components/controls/Text';
import { usePalette } from '../../theme';

interface Props {
  registration: string;
  positionCode: string | null;
  layoutCode: string | undefined;
  severity: Severity | null;
}

/** What Send will send. The tyre and the severity are chosen below the fold, where few look. */
export function ReportSummary({ registration, positionCode, layoutCode, severity }: Props): ReactElement {
  const { danger } = usePalette();
  const tyre = positionCode ? positionName(positionCode, layoutCode) : t('app.defectForm.noTyre');
  return (
    <Column gap={2} role="group" aria-label={t('app.defectForm.summary')} aria-live="polite">
      <Row>
        <Text variant="strong" style={{ flex: 1 }}>{`${registration} · ${tyre}`}</Text>
        {severity && <Pill label={t(`severity.${severity}`)} tone={TONE_OF[severity]} isFilled />}
      </Row>
      {severity === 'critical' && (
        <Row gap={6}>
          <Icon name="hand-left" color={danger.ink} size={18} />
          <Text variant="strong" tone="danger">
            {t('app.defectForm.willGround')}
          </Text>
        </Row>
      )}
    </Column>
  );
}
