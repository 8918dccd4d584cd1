import { fireEvent, screen } from '@testing-library/react-native';
import { createServices } from '../../src/createServices';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { renderApp, settleApp } from './renderApp';

jest.useFakeTimers();
jest.spyOn(console, 'error').mockImplementation(() => {});

async function renderWithNewerDatabase() {
  const adapters = { ...createFakeAdapters(), restartApp: jest.fn() };
  await adapters.sqlDriver.executeStatement('PRAGMA user_version = 1000');
  await renderApp(createServices(adapters));
  return adapters;
}

test('names a database from a newer release as the cause', async () => {
  await renderWithNewerDatabase();

  expect(screen.getByText('Earshot couldn’t start')).toBeOnTheScreen();
  expect(screen.getByText(/from a newer Earshot/)).toBeOnTheScreen();
});

test('names a full disk as the cause', async () => {
  const adapters = createFakeAdapters();
  jest
    .spyOn(adapters.sqlDriver, 'executeStatement')
    .mockRejectedValue(new Error('database or disk is full'));

  await renderApp(createServices(adapters));

  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
});

test('shows no toast for the queries that fail with it', async () => {
  await renderWithNewerDatabase();

  expect(screen.queryByText(/Something went wrong/)).toBeNull();
});

test('Try again restarts the app', async () => {
  const { restartApp } = await renderWithNewerDatabase();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await settleApp();

  expect(restartApp).toHaveBeenCalledTimes(1);
});
