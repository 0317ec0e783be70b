import { referenceOf, t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Lookup } from '../../components/controls/Lookup';
import { Body, Screen } from '../../components/controls/Screen';
import { useActionDrafts } from '../../hooks/useActionDrafts';
import { useOpenedDefect } from '../../hooks/useOpenedDefect';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { ActionSheet } from './ActionSheet';
import { DefectActions } from './DefectActions';
import { DefectHistory } from './DefectHistory';
import { DefectReport, DefectWhereabouts } from './DefectReport';
import { KeptDrafts, UnsentWork } from './UnsentWork';

function OneDefect({ id, draftId }: Routes['DefectDetail']): ReactElement {
  const { defect, isLoaded, error, retry } = useOpenedDefect(id);
  const { opened, open, resume, close } = useActionDrafts(id, draftId);
  return (
    <Screen
      title={t('app.defects.detail.title', { reference: referenceOf(id) })}
      footer={defect && <DefectActions defect={defect} onOpen={open} />}
    >
      <Body>
        {!opened && <KeptDrafts defectId={id} onResume={resume} />}
        {defect ? (
          <>
            <UnsentWork defect={defect} />
            <DefectReport defect={defect} onOpen={open} />
            <DefectWhereabouts defect={defect} />
            <DefectHistory defect={defect} />
          </>
        ) : (
          <Lookup title={t('app.defects.detail.missing')} error={error} onRetry={retry} />
        )}
      </Body>
      {opened && isLoaded && <ActionSheet opened={opened} defect={defect} onClose={close} />}
    </Screen>
  );
}

/** A banner or a link can point this screen at another defect, which must start afresh. */
export function DefectDetail({ route: { params } }: ScreenProps<'DefectDetail'>): ReactElement {
  return <OneDefect key={params.id} {...params} />;
}
