import { act, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { Text } from 'react-native';
import { ModalHost, ModalLayer } from '../../src/components/ModalLayer';

jest.useFakeTimers();

function Layers({ labels }: { labels: string[] }) {
  return (
    <ModalHost>
      <Text>Home</Text>
      {labels.map((label) => (
        <ModalLayer key={label} label={label} onClose={jest.fn()}>
          <Text>{label}</Text>
        </ModalLayer>
      ))}
    </ModalHost>
  );
}

function listAccessibleTexts() {
  return screen.getAllByText(/./).map((element) => element.props.children);
}

function queryLayerView() {
  return screen.UNSAFE_queryAllByProps({ role: 'dialog' }).at(-1);
}

function FailingContent(): never {
  throw new Error('Render failed');
}

test('exposes only the top layer to screen readers', async () => {
  render(<Layers labels={['Player', 'Sleep timer']} />);
  await screen.findByText('Sleep timer');

  expect(listAccessibleTexts()).toEqual(['Sleep timer']);
});

test('exposes the screen again when the last layer closes', async () => {
  render(<Layers labels={['Player']} />);
  await screen.findByText('Player');

  screen.rerender(<Layers labels={[]} />);

  expect(listAccessibleTexts()).toEqual(['Home']);
});

test('a closing layer receives no touches', () => {
  render(<Layers labels={['Player']} />);

  screen.rerender(<Layers labels={[]} />);

  expect(queryLayerView()).toHaveStyle({ pointerEvents: 'none' });
});

test('hides a closing layer from screen readers', () => {
  render(<Layers labels={['Player']} />);

  screen.rerender(<Layers labels={[]} />);

  expect(queryLayerView()?.props).toMatchObject({
    accessibilityElementsHidden: true,
    importantForAccessibility: 'no-hide-descendants',
  });
});

test('removes a layer after its exit animation', () => {
  render(<Layers labels={['Player']} />);
  screen.rerender(<Layers labels={[]} />);

  act(() => jest.runOnlyPendingTimers());

  expect(queryLayerView()).toBeUndefined();
});

test('the host of an error fallback omits the layer that failed', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});

  render(
    <ErrorBoundary fallback={<Layers labels={[]} />}>
      <ModalHost>
        <ModalLayer label="Player" onClose={jest.fn()}>
          <FailingContent />
        </ModalLayer>
      </ModalHost>
    </ErrorBoundary>,
  );

  logError.mockRestore();
  expect(listAccessibleTexts()).toEqual(['Home']);
});
