import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { RootStackParamList } from '@/constants/routes';
import { useAppSelector } from '@/hooks/useRedux';

import { AccountScreen } from './screens/AccountScreen';
import { CalculationGuideScreen } from './screens/CalculationGuideScreen';
import { HomeScreen } from './screens/HomeScreen';
import { LicensesScreen } from './screens/LicensesScreen';
import { PasswordResetScreen } from './screens/PasswordResetScreen';
import { PlansScreen } from './screens/PlansScreen';
import { RegionStationsScreen } from './screens/RegionStationsScreen';
import { SearchScreen } from './screens/SearchScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SimulationDetailScreen } from './screens/SimulationDetailScreen';
import { SimulatorResultsScreen } from './screens/SimulatorResultsScreen';
import { SimulatorSetupScreen } from './screens/SimulatorSetupScreen';
import { StationPickerScreen } from './screens/StationPickerScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26, a rightward swipe anywhere goes back by default, including one that scrubs a chart.
  fullScreenGestureEnabled: false,
};

/** When `hasStarted` changes, the whole stack is replaced by Home or by Welcome. */
export function RootNavigator(): ReactElement {
  const hasStarted = useAppSelector((state) => state.session.hasStarted);

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {hasStarted ? (
        <Stack.Group>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="StationPicker" component={StationPickerScreen} />
          <Stack.Screen name="RegionStations" component={RegionStationsScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="SimulatorSetup" component={SimulatorSetupScreen} />
          <Stack.Screen name="SimulatorResults" component={SimulatorResultsScreen} />
          <Stack.Screen name="SimulationDetail" component={SimulationDetailScreen} />
          <Stack.Screen name="Plans" component={PlansScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="CalculationGuide" component={CalculationGuideScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        </Stack.Group>
      )}
      <Stack.Group navigationKey={hasStarted ? 'started' : 'welcome'}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
