import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { renderScreenLayout } from '../../src/navigation/ScreenLayout';
import { PlatformProvider } from '../../src/state/usePlatform';
import { createTestDevice } from '../support/test-device';

const Stack = createNativeStackNavigator();

function renderFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const fault = { isActive: true };
  function FailingScreen() {
    if (fault.isActive) throw new Error('injected failure');
    return <Text>Recovered</Text>;
  }
  render(
    <SafeAreaProvider>
      <PlatformProvider value={createTestDevice().platform}>
        <NavigationContainer>
          <Text>Rest of the app</Text>
          <Stack.Navigator screenLayout={renderScreenLayout}>
            <Stack.Screen name="Failing" component={FailingScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </PlatformProvider>
    </SafeAreaProvider>,
  );
  return fault;
}

it('keeps the rest of the app when a screen throws', async () => {
  renderFailingScreen();

  expect(await screen.findByText('This screen ran into a problem')).toBeOnTheScreen();
  expect(screen.getByText('Rest of the app')).toBeOnTheScreen();
});

it('renders the screen again on "Try again"', async () => {
  const fault = renderFailingScreen();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  fault.isActive = false;

  await userEvent.press(retryButton);

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
