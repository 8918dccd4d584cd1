import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { BackHandler, Platform, Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { MenuRow, PopupMenu } from '../../src/components/PopupMenu';

async function openMenu() {
  render(
    <PaperProvider>
      <PopupMenu renderAnchor={(onPress) => <Text onPress={onPress}>Options</Text>}>
        {(closeMenu) => (
          <MenuRow label="Delete" icon={Trash} onPress={jest.fn()} onClose={closeMenu} />
        )}
      </PopupMenu>
    </PaperProvider>,
  );
  fireEvent.press(screen.getByText('Options'));
  await screen.findByText('Delete');
}

afterEach(() => jest.restoreAllMocks());

test('consumes the press of the back button that closes it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener: jest.SpyInstance = jest.spyOn(BackHandler, 'addEventListener');
  await openMenu();

  const isConsumed = await act(async () =>
    addEventListener.mock.calls.some(([, listener]) => listener()),
  );

  expect(isConsumed).toBe(true);
  expect(screen.queryByText('Delete')).toBeNull();
});

test('gives a row a role that the platform announces', async () => {
  await openMenu();

  expect(
    screen.getByRole(Platform.OS === 'ios' ? 'button' : 'menuitem', { name: 'Delete' }),
  ).toBeOnTheScreen();
});
