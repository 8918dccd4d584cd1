import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';

let isBroken: boolean;

function Content() {
  if (isBroken) throw new Error('Simulated render failure');
  return <Text>Content</Text>;
}

beforeEach(() => {
  isBroken = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
});

afterEach(() => jest.restoreAllMocks());

test('shows the recovery screen after a render error', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('renders its children again on request', () => {
  isBroken = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
