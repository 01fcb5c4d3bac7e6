import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { RootStackParamList } from '@/constants/routes';
import { useAppSelector } from '@/hooks/useRedux';

import { RegionStationsScreen } from './screens/RegionStationsScreen';
import { StationPickerScreen } from './screens/StationPickerScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** When `hasStarted` changes, the whole stack is replaced by Home or by Welcome. */
export function RootNavigator(): ReactElement {
  const hasStarted = useAppSelector((state) => state.session.hasStarted);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasStarted ? (
        <Stack.Group>
          <Stack.Screen name="StationPicker" component={StationPickerScreen} />
          <Stack.Screen name="RegionStations" component={RegionStationsScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        </Stack.Group>
      )}
      <Stack.Group navigationKey={hasStarted ? 'started' : 'welcome'}>
      </Stack.Group>
    </Stack.Navigator>
  );
}
