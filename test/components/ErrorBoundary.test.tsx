import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../../src/components/ErrorBoundary/ErrorBoundary';
import { press } from '../support/userActions';

test('Start again mounts the children that failed to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isFailing = true;
  function Child() {
    if (isFailing) {
      throw new Error('Child: failed to render');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>
    </SafeAreaInsetsContext>,
  );

  isFailing = false;
  await press('Start again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
