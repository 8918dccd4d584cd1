import { getPassedHeadlines } from '../../src/database/repositories/headlineRepository';
import { HEADLINE_PHRASES } from '../../src/narration/phrases/headlines';
import { announce, createFixture, startHeadlines, TITLES } from './headlineFixture';

const { closing, explanation, introduction } = HEADLINE_PHRASES;

test('explains the buttons, and speaks each source and title while offline', async () => {
  const car = await createFixture();
  await car.insertFeed(
    {},
    TITLES.map((title) => ({ title, extractState: 'pending' })),
  );
  car.networkMonitor.setState({ isOnline: false });

  await car.selectItem('Feeds', 'Harbor Post', 'Play headlines');

  expect(await car.listener.listenToEnd()).toEqual([
    explanation.en,
    ...TITLES.map(announce),
    closing.en,
  ]);
});

test('explains the buttons only at the first use', async () => {
  const car = await startHeadlines();
  await car.listener.listenToEnd();

  await car.requestHeadlines();

  expect(await car.listener.getSpokenText()).toBe(introduction.en);
});

test('speaks each headline in the voice of its language', async () => {
  const car = await createFixture();
  await car.insertFeed({ title: 'Küstenblatt', language: 'de' }, [{ title: 'Sturm' }]);
  await car.insertFeed({}, [{ title: 'Trains' }, { title: 'Ferries' }]);
  await car.requestHeadlines();

  await car.listener.listenUntil('Küstenblatt. Sturm');

  expect(await car.listener.getSound()).toMatchObject({ voiceId: 'device-de' });
});

test('says once that it omits the headlines whose language has no voice', async () => {
  const car = await createFixture();
  await car.insertFeed({}, [{ title: 'Trains' }, { title: 'Ferries' }]);
  await car.insertFeed({ title: '港湾日報', language: 'ja' }, [
    { title: '港の船は朝に出る' },
    { title: '嵐の夜に船は出ない' },
  ]);

  await car.requestHeadlines();

  expect((await car.listener.listenToEnd()).slice(1, -1).toSorted()).toEqual([
    announce('Ferries'),
    announce('Trains'),
    'Skipping the headlines in Japanese, because this device has no voice for them.',
  ]);
});

test('Previous plays the article, and then the next headline', async () => {
  const car = await startHeadlines();
  await car.listenToHeadline('Ferries');

  await car.sendCommand({ type: 'skipToPrevious' });

  expect(await car.listener.listenToEnd()).toEqual([
    announce('Ferries'),
    'All about Ferries.',
    announce('Glaciers'),
    closing.en,
  ]);
});

test('Previous just after a headline has begun plays the article before it', async () => {
  const car = await startHeadlines();
  await car.listenToHeadline('Ferries', 500);

  await car.sendCommand({ type: 'skipToPrevious' });

  expect(await car.listener.listenUntil(announce('Glaciers'))).toEqual([
    announce('Trains'),
    'All about Trains.',
    announce('Ferries'),
  ]);
});

test('Previous during the closing note plays the last article', async () => {
  const car = await startHeadlines();
  await car.listener.listenUntil(closing.en);

  await car.sendCommand({ type: 'skipToPrevious' });

  expect(await car.listener.listenToEnd()).toContain('All about Glaciers.');
});

test.each([false, true])(
  'Next moves by one headline with skipButtonsSeek %s',
  async (skipButtonsSeek) => {
    const car = await startHeadlines();
    car.settingsStore.setState({ skipButtonsSeek });
    await car.listenToHeadline('Trains');

    await car.sendCommand({ type: 'skipToNext' });

    expect(await car.listener.getSpokenText()).toBe(announce('Ferries'));
  },
);

test('Next just after a headline has begun does not skip it', async () => {
  const car = await startHeadlines();
  await car.listenToHeadline('Ferries', 500);

  await car.sendCommand({ type: 'skipToNext' });

  expect(await car.listener.getSpokenText()).toBe(announce('Ferries'));
});

test('Next twice in quick succession skips two headlines', async () => {
  const car = await startHeadlines();
  await car.listenToHeadline('Trains');

  await car.sendCommand({ type: 'skipToNext' });
  await car.sendCommand({ type: 'skipToNext' });

  expect(await car.listener.getSpokenText()).toBe(announce('Glaciers'));
});

describe('a page that two feeds link to', () => {
  async function startWithCopy() {
    const car = await createFixture();
    const article = { title: 'Trains', url: 'https://harbor.test/trains' };
    await car.insertFeed({}, [article]);
    await car.insertFeed({ title: 'Harbor Travel' }, [article]);
    await car.requestHeadlines();
    return car;
  }

  test('is announced once', async () => {
    const car = await startWithCopy();

    expect(await car.listener.listenToEnd()).toEqual([
      explanation.en,
      announce('Trains'),
      closing.en,
    ]);
  });

  test('is marked read in both', async () => {
    const car = await startWithCopy();
    await car.listener.listenToEnd();

    await car.headlines.markPassedRead();

    expect(await car.listUnreadTitles()).toEqual([]);
  });
});

test('the car shows and saves the article of the current headline', async () => {
  const car = await startHeadlines();
  await car.listenToHeadline('Ferries');

  await car.sendCommand({ type: 'toggleSaved' });

  expect(car.getState()).toMatchObject({
    isSaved: true,
    queue: [{ title: 'Ferries', subtitle: 'Harbor Post · Headline 2 of 3' }],
  });
});

test('continues at the same headline after a restart', async () => {
  const car = await startHeadlines();
  await car.listenToHeadline('Ferries');
  await car.sendCommand({ type: 'pause' });

  const restartedCar = await createFixture(car);
  await restartedCar.sendCommand({ type: 'play' });

  expect(await restartedCar.listener.getSpokenText()).toBe(announce('Ferries'));
});

test('a second run replaces the first, and starts with the unheard headlines', async () => {
  const car = await startHeadlines();
  await car.listenToHeadline('Ferries');
  await car.sendCommand({ type: 'skipToNext' });
  await car.insertFeed({}, [{ title: 'Comets' }]);

  await car.requestHeadlines();

  expect(await car.listener.listenToEnd()).toEqual([
    announce('Comets'),
    announce('Glaciers'),
    closing.en,
  ]);
});

test('says so if there are no headlines', async () => {
  const car = await createFixture();

  await car.requestHeadlines();

  expect(await car.listener.listenToEnd()).toEqual(['There are no headlines to read.']);
});

describe('after the run', () => {
  async function finishHeadlines() {
    const car = await startHeadlines();
    await car.listener.listenToEnd();
    return car;
  }

  test('the passed articles are unread', async () => {
    const car = await finishHeadlines();

    expect(await car.listUnreadTitles()).toEqual(TITLES);
  });

  test('marking them read spares the saved and the queued ones', async () => {
    const car = await finishHeadlines();
    await car.articles.setSaved([car.articleIds[0]!], true);
    await car.playback.appendItems([{ refType: 'article', refId: car.articleIds[1]! }]);

    await car.headlines.markPassedRead();

    expect(await car.listUnreadTitles()).toEqual(['Trains', 'Ferries']);
  });

  test('Undo makes only the marked articles unread again', async () => {
    const car = await finishHeadlines();
    await car.articles.setRead([car.articleIds[0]!], true);
    await car.headlines.markPassedRead();

    await car.shownNotices.at(-1)!.action!.onPress();

    expect(await car.listUnreadTitles()).toEqual(['Ferries', 'Glaciers']);
  });

  test('declining ends the offer', async () => {
    const car = await finishHeadlines();

    await car.headlines.keepPassedUnread();

    expect(await getPassedHeadlines(car.database)).toBeNull();
  });
});
