import { t } from '@fleet-tyres/shared';
import { NavigationContainer, useIsFocused, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { BannersContext } from '../components/controls/Screen';
import { Banners } from '../components/fleet/Banners';
import { watchBackButton } from '../device/back-button';
import { useHoldUpgrade } from '../hooks/useHoldUpgrade';
import { useWorkspace } from '../providers/workspace';
import { SignInAgain } from '../screens/auth/SignInAgain';
import { DefectDetail } from '../screens/defects/DefectDetail';
import { DefectForm } from '../screens/defects/DefectForm';
import { InspectionEntry } from '../screens/inspections/InspectionEntry';
import { InspectionRecord } from '../screens/inspections/InspectionRecord';
import { Outbox } from '../screens/outbox/Outbox';
import { ScheduleForm } from '../screens/schedules/ScheduleForm';
import { ScheduleList } from '../screens/schedules/ScheduleList';
import { VehicleDetail } from '../screens/vehicles/VehicleDetail';
import { VehicleForm } from '../screens/vehicles/VehicleForm';
import { useNavigationTheme } from '../theme/navigation';
import { RoleTabs } from './RoleTabs';
import { resumedRoutes, type Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

function Tabs(): ReactElement {
  return (
    <>
      <RoleTabs />
      <HoldUpgradeWhileCovered />
    </>
  );
}

/** Every form lies above the tabs. */
function HoldUpgradeWhileCovered(): null {
  useHoldUpgrade(!useIsFocused());
  return null;
}

export function AppStack(): ReactElement {
  const { drafts } = useWorkspace();
  const [initialState] = useState(() => ({ routes: [{ name: 'Tabs' }, ...resumedRoutes(drafts.get())] }));
  const navigation = useNavigationContainerRef();
  useEffect(
    () =>
      watchBackButton(() => {
        const canGoBack = navigation.canGoBack();
        if (canGoBack) navigation.goBack();
        return canGoBack;
      }),
    [navigation],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      initialState={initialState}
      documentTitle={{ formatter: () => t('product') }}
    >
      <BannersContext value={Banners}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="DefectForm" component={DefectForm} />
          <Stack.Screen name="DefectDetail" component={DefectDetail} />
          <Stack.Screen name="VehicleDetail" component={VehicleDetail} />
          <Stack.Screen name="VehicleForm" component={VehicleForm} />
          <Stack.Screen name="Inspection" component={InspectionEntry} />
          <Stack.Screen name="InspectionRecord" component={InspectionRecord} />
          <Stack.Screen name="ScheduleForm" component={ScheduleForm} />
          <Stack.Screen name="ScheduleList" component={ScheduleList} />
          <Stack.Screen name="Outbox" component={Outbox} />
          <Stack.Screen name="SignInAgain" component={SignInAgain} />
        </Stack.Navigator>
      </BannersContext>
    </NavigationContainer>
  );
}
