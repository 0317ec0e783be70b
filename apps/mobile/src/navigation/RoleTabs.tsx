import { t } from '@fleet-tyres/shared';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/controls/Icon';
import { TabButton } from '../components/controls/TabButton';
import { useMay } from '../hooks/useLive';
import { useNewWorkCount } from '../hooks/useNewWork';
import { Account } from '../screens/account/Account';
import { DefectList } from '../screens/defects/DefectList';
import { MonthSummary } from '../screens/reports/MonthSummary';
import { Today } from '../screens/today/Today';
import { VehicleList } from '../screens/vehicles/VehicleList';
import { FONT, usePalette } from '../theme';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 60;
const ICONS = {
  Today: 'today',
  Vehicles: 'bus',
  Defects: 'warning',
  Reports: 'bar-chart',
  Account: 'person-circle',
} as const;

export function RoleTabs(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasReports = useMay('monthReport');
  const newWork = useNewWorkCount();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`app.tab.${route.name}`),
        tabBarAccessibilityLabel: t(`app.tab.${route.name}`),
        tabBarIcon: ({ color, focused }) => (
          <Icon name={focused ? ICONS[route.name] : `${ICONS[route.name]}-outline`} color={color} size={24} />
        ),
        tabBarButton: (props) => <TabButton {...props} />,
        tabBarBadgeStyle: {
          fontFamily: FONT.bold,
          color: palette.onInk,
          backgroundColor: palette.danger.ink,
        },
        tabBarActiveTintColor: palette.brand.ink,
        tabBarInactiveTintColor: palette.quietWords,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: FONT.bold, fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
      })}
    >
      <Tab.Screen
        name="Today"
        component={Today}
        options={
          newWork > 0
            ? { tabBarBadge: newWork, tabBarAccessibilityLabel: `${newWork} ${t('app.tab.Today')}` }
            : {}
        }
      />
      <Tab.Screen name="Vehicles" component={VehicleList} />
      <Tab.Screen name="Defects" component={DefectList} />
      {hasReports && <Tab.Screen name="Reports" component={MonthSummary} />}
      <Tab.Screen name="Account" component={Account} />
    </Tab.Navigator>
  );
}
