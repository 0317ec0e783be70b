import { DEFECT_STATUSES, SEVERITIES, TONE_OF, t } from '@fleet-tyres/shared';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Choices, toggled } from '../../components/Choices';
import { DefectCard } from '../../components/DefectCard';
import { SearchField } from '../../components/Field';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { ReportButton } from '../../components/ReportButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { DefectFilters } from '../../forms/defect-filter';
import { useDefectList } from '../../hooks/defect-list';
import { useIsLoading } from '../../hooks/live';
import type { TabRoutes } from '../../navigation/routes';
import { useWorkspace } from '../../providers/workspace';

const NO_FILTERS: DefectFilters = { statuses: [], severities: [] };
const STATUS_OPTIONS = DEFECT_STATUSES.map((value) => ({ value, label: t(`defectStatus.${value}`) }));
const SEVERITY_OPTIONS = [...SEVERITIES]
  .reverse()
  .map((value) => ({ value, label: t(`severity.${value}`), tone: TONE_OF[value] }));

export function DefectList({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Defects'>): ReactElement {
  const filters = { ...NO_FILTERS, ...route.params };
  const { statuses, severities } = filters;
  const [text, setText] = useState('');
  const { items, older } = useDefectList(filters, text);
  const isFiltered = text !== '' || statuses.length + severities.length > 0;
  return (
    <Screen isTab title={t('app.tab.Defects')}>
      <List
        items={items}
        isLoading={useIsLoading(useWorkspace().defects)}
        header={
          <>
            <SearchField label={t('app.defects.search')} value={text} onChangeText={setText} />
            <Choices
              isFilter
              label={t('app.defects.status')}
              options={STATUS_OPTIONS}
              chosen={statuses}
              onPress={(status) => navigation.setParams({ statuses: toggled(statuses, status) })}
            />
            <Choices
              isFilter
              label={t('app.defects.form.severity')}
              options={SEVERITY_OPTIONS}
              chosen={severities}
              onPress={(severity) => navigation.setParams({ severities: toggled(severities, severity) })}
            />
          </>
        }
        render={(defect) => <DefectCard defect={defect} />}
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
