import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { DelayedContent } from '../../src/components/DelayedContent';

jest.useFakeTimers();

function renderContent() {
  render(
    <DelayedContent>
      <Text>Loading</Text>
    </DelayedContent>,
  );
}

test('mounts nothing during a quick query', () => {
  renderContent();

  act(() => jest.advanceTimersByTime(100));

  expect(screen.queryByText('Loading')).toBeNull();
});

test('mounts its children during a slow query', () => {
  renderContent();

  act(() => jest.advanceTimersByTime(200));

  expect(screen.getByText('Loading')).toBeOnTheScreen();
});
