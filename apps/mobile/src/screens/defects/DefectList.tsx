import { DEFECT_STATUSES, SEVERITIES, TONE_OF, t } from '@fleet-tyres/shared';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Choices, toggled } from '../../components/controls/Choices';
import { DefectTile } from '../../components/fleet/DefectTile';
import { SearchField } from '../../components/controls/Field';
import { List } from '../../components/controls/List';
import { Placeholder } from '../../components/controls/Placeholder';
import { QueueScope } from '../../components/fleet/QueueScope';
import { ReportButton } from '../../components/fleet/ReportButton';
import { Screen } from '../../components/controls/Screen';
import { Text } from '../../components/controls/Text';
import type { DefectFilters } from '../../forms/defect-filter';
import { useDefectList } from '../../hooks/useDefectList';
import { useIsLoading, useMe } from '../../hooks/useLive';
import type { TabRoutes } from '../../navigation/routes';
import { useWorkspace } from '../../providers/workspace';

const NO_FILTERS: DefectFilters = { statuses: [], severities: [], text: '' };
const STATUS_OPTIONS = DEFECT_STATUSES.map((value) => ({ value, label: t(`defectStatus.${value}`) }));
const SEVERITY_OPTIONS = [...SEVERITIES]
  .reverse()
  .map((value) => ({ value, label: t(`severity.${value}`), tone: TONE_OF[value] }));

export function DefectList({ route }: BottomTabScreenProps<TabRoutes, 'Defects'>): ReactElement {
  const [filters, setFilters] = useState(route.params ?? NO_FILTERS);
  // A count on Today opens this list with filters of its own, in place of whatever was set.
  const [given, setGiven] = useState(route.params);
  if (given !== route.params) {
    setGiven(route.params);
    setFilters(route.params ?? NO_FILTERS);
  }
  const change = (changes: Partial<DefectFilters>): void => setFilters({ ...filters, ...changes });
  const { statuses, severities, text, scope = [] } = filters;
  const seesAll = useMe().user.role !== 'inspector';
  const { items, older } = useDefectList(filters);
  const isFiltered = text !== '' || statuses.length + severities.length + scope.length > 0;
  return (
    <Screen isTab title={t('app.tab.Defects')}>
      <List
        items={items}
        isLoading={useIsLoading(useWorkspace().defects)}
        header={
          <>
            <SearchField
              label={t('app.defects.search')}
              value={text}
              onChangeText={(typed) => change({ text: typed })}
            />
            <Choices
              isFilter
              label={t('app.defects.status')}
              options={STATUS_OPTIONS}
              chosen={statuses}
              onPress={(status) => change({ statuses: toggled(statuses, status) })}
            />
            <Choices
              isFilter
              label={t('app.defectForm.severity')}
              options={SEVERITY_OPTIONS}
              chosen={severities}
              onPress={(severity) => change({ severities: toggled(severities, severity) })}
            />
            {seesAll && <QueueScope scope={scope} onChange={(chosen) => change({ scope: chosen })} />}
          </>
        }
        render={(defect) => <DefectTile defect={defect} />}
        empty={
          <Placeholder
            icon={isFiltered ? 'search' : 'checkmark-done'}
            title={t(isFiltered ? 'app.defects.noMatch' : 'app.defects.empty')}
            help={t(isFiltered ? 'app.defects.noMatchHelp' : 'app.defects.emptyHelp')}
          />
        }
        footer={
          older && (
            <>
              <Callout tone="caution" message={older.hasFailed ? t('app.needsConnection') : null} />
              {older.isComplete ? (
                <Text tone="neutral" style={{ textAlign: 'center' }}>
                  {t('app.defects.noOlder')}
                </Text>
              ) : (
                <Button
                  kind="plain"
                  label={t('app.defects.older')}
                  isBusy={older.isBusy}
                  onPress={older.lookUp}
                />
              )}
            </>
          )
        }
      />
      <ReportButton />
    </Screen>
  );
}
