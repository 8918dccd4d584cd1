import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFilledApp } from './createFilledApp';
import { openScreen, renderApp, settleApp } from './renderApp';

jest.useFakeTimers();

const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
afterEach(() => logError.mockClear());

/** Renders the app with each statement that contains `sqlFragment` failing. */
async function renderWithFailingQuery(sqlFragment: string) {
  const app = await createFilledApp();
  const { executeStatement } = app.sqlDriver;
  const driverSpy = jest
    .spyOn(app.sqlDriver, 'executeStatement')
    .mockImplementation((sql, parameters) =>
      sql.includes(sqlFragment)
        ? Promise.reject(new Error('disk I/O error'))
        : executeStatement(sql, parameters),
    );
  await renderApp(app);
  return { ...app, endFailure: () => driverSpy.mockRestore() };
}

test('logs a failed query', async () => {
  await renderWithFailingQuery('from "folders"');

  expect(logError).toHaveBeenCalledWith(
    expect.objectContaining({ cause: new Error('disk I/O error') }),
  );
});

test('shows an error that a component renders only there', async () => {
  const { shownNotices } = await renderWithFailingQuery('from "folders"');

  expect(screen.getByText('Some filters didn’t load')).toBeOnTheScreen();
  expect(shownNotices).toEqual([]);
});

test('Retry loads the failed query again', async () => {
  const { endFailure } = await renderWithFailingQuery('from "folders"');
  endFailure();

  fireEvent.press(screen.getByText('Retry'));
  await settleApp();

  expect(screen.queryByText('Some filters didn’t load')).toBeNull();
});

test('shows one error when every query of a screen fails', async () => {
  const { shownNotices } = await renderWithFailingQuery('from "articles"');

  expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
  expect(shownNotices.filter(({ action }) => action?.label === 'Retry')).toEqual([]);
});

test('that error’s Retry loads every failed query', async () => {
  const { endFailure } = await renderWithFailingQuery('from "articles"');
  endFailure();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await settleApp();

  expect(screen.getByRole('radio', { name: 'Unread 1' })).toBeOnTheScreen();
});

test('shows any other error in a toast', async () => {
  const { shownNotices } = await renderWithFailingQuery('from "pending_subscriptions"');

  await openScreen('FeedSettings', { feedId: 1 });

  expect(shownNotices).toMatchObject([{ action: { label: 'Retry' } }]);
});

test('no toast repeats the message of the screen’s error state', async () => {
  const { notices } = await renderWithFailingQuery('from "articles"');

  act(() => notices.showError(new Error('disk I/O error')));

  expect(screen.getAllByText(/^Something went wrong/)).toHaveLength(1);
});

test('the error state of an unfocused screen suppresses no toast', async () => {
  const { notices } = await renderWithFailingQuery('from "articles"');
  await openScreen('Privacy');

  act(() => notices.showError(new Error('disk I/O error')));

  expect(screen.getAllByText(/^Something went wrong/)).toHaveLength(1);
});
