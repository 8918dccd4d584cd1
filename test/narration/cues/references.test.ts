import { listBodyTexts } from '../narrationFixture';
import { buildList, CODE, IMAGE, listMiddleTexts, TABLE } from './storyFixture';

describe('a picture', () => {
  test.each([
    ['en', 'How calm is this shot from May? It was six.', 'A picture.'],
    ['en', 'Figure 2 shows the hull.', 'A picture.'],
    ['en', 'The following graph has the fares.', 'A chart.'],
    ['en', 'The fares are in the table below.', 'A table.'],
    ['en', 'It is all in our short video:', 'A video.'],
    ['de', 'Die folgende Grafik zeigt die Preise.', 'Eine Grafik.'],
    ['fr', 'La carte ci-dessous montre la route.', 'Une image.'],
    ['es', 'El siguiente gráfico muestra las tarifas.', 'Un gráfico.'],
    ['it', 'La foto qui sotto mostra il molo.', 'Un’immagine.'],
    ['pt', 'A tabela abaixo mostra as tarifas.', 'Uma tabela.'],
    ['nl', 'Onderstaande grafiek toont de tarieven.', 'Een grafiek.'],
  ])('in %s after %j has the cue %j', (language, text, expectedCue) => {
    expect(listMiddleTexts(`<p>${text}</p>${IMAGE}`, { language }).at(-1)).toBe(expectedCue);
  });

  test.each(['The photo above is from May.', 'Notice how the hull has rusted.'])(
    'has a cue before %j',
    (text) => {
      expect(listMiddleTexts(`${IMAGE}<p>${text}</p>`)).toEqual(['A picture.', text]);
    },
  );

  test.each([
    'Piers suit this type of photography.',
    'We left the map below the deck.',
    'This figure is too high.',
    'I built this table for the galley.',
    'Use this code at the gate.',
    'We never saw anything like this.',
  ])('has no cue after %j', (text) => {
    expect(listMiddleTexts(`<p>${text}</p>${IMAGE}`)).toEqual([text]);
  });

  test.each([
    ['list', buildList(['Ayr', 'Oban'])],
    ['numbered sections', '<h3>1. Ayr</h3>'],
    ['labelled paragraphs', '<p>Ayr: It is small.</p>'],
  ])('has no cue between a lead-in and its %s', (_name, html) => {
    expect(listMiddleTexts(`<p>It has two ports:</p>${IMAGE}${html}`)).not.toContain('A picture.');
  });

  test('has a cue between a lead-in and the next main section', () => {
    const html = `<p>It has two decks, explained below:</p>${IMAGE}<h2>Tugs</h2>`;

    expect(listMiddleTexts(html)).toContain('A picture.');
  });

  test('has no cue at the end of a story whose last sentence is not about it', () => {
    const html = `<p>I took this photo in May. The pier is gone now.</p>${IMAGE}`;

    expect(listBodyTexts(html)).not.toContain('A picture.');
  });
});

describe('a pointer', () => {
  test.each([
    ['As the chart below shows, fares have doubled.', 'Fares have doubled.'],
    ['But as you can see above, it leaks.', 'But it leaks.'],
    ['Fares have doubled, as shown in Figure 2.', 'Fares have doubled.'],
    ['Fares have doubled (Figure S3).', 'Fares have doubled.'],
    ['Fares have doubled (see Table 3) since May.', 'Fares have doubled since May.'],
  ])('is removed from %j', (text, expectedText) => {
    expect(listMiddleTexts(`<p>${text}</p>`)).toEqual([expectedText]);
  });

  test.each([
    'As you can see, I was wrong.',
    'They opened an inquiry, as this video shows the mate asleep.',
    'The film won twice (as Best Picture) that year.',
    'Here is the problem with this chart: it starts at ninety.',
    'Watch the video and you will notice the mate asleep.',
    'Pictured as a hero for decades, he died in disgrace.',
    'This video game has one flaw:',
    'Here is the big picture:',
    'Here is the plot:',
    'Here is a snapshot of what happened:',
    'This figure is wrong for one reason:',
    'The pump failed (code 3) at noon.',
    'The link between the two is clear:',
    'We can see the pattern here:',
    'As this table is heavy, two of us carried it.',
    'The chart below shows that fares have doubled.',
  ])('is not found in %j', (text) => {
    expect(listMiddleTexts(`<p>${text}</p>`)).toEqual([text]);
  });

  test.each([
    'Here is a photo of the pier:',
    'This graph compares the fares:',
    'The table below lists the fares.',
    'You can download it here:',
    'Check out the trailer:',
    'Scroll through the gallery above for more.',
  ])('%j is omitted if the story lacks its content', (text) => {
    expect(listMiddleTexts(`<p>It sailed. ${text}</p>`)).toEqual(['It sailed.']);
  });

  test.each([
    ['de', 'Hier der Trailer:'],
    ['fr', 'Regardez la vidéo ci-dessous :'],
    ['es', 'Mira el video aquí:'],
    ['it', 'Ecco il video:'],
    ['pt', 'Veja o vídeo abaixo:'],
    ['nl', 'Bekijk de video hieronder:'],
  ])('in %s is omitted if the story lacks its video', (language, text) => {
    expect(listMiddleTexts(`<p>${text}</p>`, { language })).toEqual([]);
  });

  test('is omitted if the next step follows instead of its code', () => {
    const html = '<p>Add the following to the file:</p><p>Then restart it.</p>';

    expect(listMiddleTexts(html)).toEqual(['Then restart it.']);
  });

  test('is kept before the prose that it presents', () => {
    const html = '<p>The story goes like this:</p><p>A tug sank.</p>';

    expect(listMiddleTexts(html)).toHaveLength(2);
  });

  test('leaves the statement that it ends', () => {
    const html = '<p>My oilskin has lasted for nine winters, and you can buy it here:</p>';

    expect(listMiddleTexts(html)).toEqual(['My oilskin has lasted for nine winters.']);
  });
});

test.each([
  ['A video.', '<video src="/a.mp4"></video>'],
  ['A comic.', '<img src="/comics/gull.png">'],
])('opens a short item with %j', (expectedCue, html) => {
  expect(listBodyTexts(`${html}<p>It sailed.</p>`)).toEqual([expectedCue, 'It sailed.']);
});

test('names the video that is all of its item', () => {
  expect(listBodyTexts('<video src="/a.mp4"></video>')).toEqual(['A video.']);
});

test('names every block of code', () => {
  const html = ['Ayr', 'Oban', 'Troon', 'Largs'].map((port) => `<p>${port} is next.</p>${CODE}`);

  expect(listMiddleTexts(html.join('')).at(-1)).toBe('A block of code.');
});

test('plays no tone that the text does not explain', () => {
  expect(listMiddleTexts(TABLE, { language: 'pl' })).toEqual([]);
});

describe('with cues switched off', () => {
  const options = { speaksCues: false };

  test.each([
    ['a lead-in', `<p>Run the following command:</p>${CODE}`],
    ['a pointer', `<p>The table below lists the fares.</p>${TABLE}`],
  ])('omits %s', (_name, html) => {
    expect(listMiddleTexts(html, options)).toEqual([]);
  });

  test('ends a lead-in that is a statement with a full stop', () => {
    expect(listMiddleTexts(`<p>Fares have doubled in every port:</p>${TABLE}`, options)).toEqual([
      'Fares have doubled in every port.',
    ]);
  });

  test('omits the heading of a table', () => {
    expect(listMiddleTexts(`<h2>Fares</h2>${TABLE}<h2>Tugs</h2>`, options)).toEqual(['Tugs']);
  });
});
