import { fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { Text } from 'react-native';
import { VirtualList } from '../../src/components/VirtualList';

const SCROLL_EVENT = {
  nativeEvent: {
    contentOffset: { x: 0, y: 1 },
    contentSize: { width: 400, height: 10_000 },
    layoutMeasurement: { width: 400, height: 900 },
  },
};

/** Rows 0 to 8 fill the mocked viewport. */
async function renderList(onScroll?: () => void) {
  render(
    <VirtualList
      testID="list"
      data={range(100)}
      renderItem={({ item }) => <Text>Row {item}</Text>}
      onScroll={onScroll}
    />,
  );
  await screen.findByText('Row 9');
}

test('mounts one row beyond the viewport before a scroll', async () => {
  await renderList();

  expect(screen.getAllByText(/^Row/)).toHaveLength(10);
});

test('mounts further rows at the first scroll', async () => {
  await renderList();

  fireEvent.scroll(screen.getByTestId('list'), SCROLL_EVENT);

  expect(await screen.findByText('Row 12')).toBeOnTheScreen();
});

test('passes a scroll event on to `onScroll`', async () => {
  const onScroll = jest.fn();
  await renderList(onScroll);

  fireEvent.scroll(screen.getByTestId('list'), SCROLL_EVENT);

  expect(onScroll).toHaveBeenCalledWith(SCROLL_EVENT);
});
