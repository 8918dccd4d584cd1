import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ModalHost, ModalLayer } from '../../src/components/ModalLayer';

function Layers({ labels }: { labels: string[] }) {
  return (
    <PaperProvider>
      <ModalHost>
        <Text>Home</Text>
        {labels.map((label) => (
          <ModalLayer key={label} label={label} onClose={jest.fn()}>
            <Text>{label}</Text>
          </ModalLayer>
        ))}
      </ModalHost>
    </PaperProvider>
  );
}

function listAccessibleTexts() {
  return screen.getAllByText(/./).map((element) => element.props.children);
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
