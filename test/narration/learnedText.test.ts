import { listUnmaskedLines, maskHtml } from './itemFixture';

const BODY = 'The council voted on Tuesday to freeze the ferry fares for another year.';

describe('learned text', () => {
  const otherStories = {
    Storm: '<p>It blew. Harbor Post is free to read.</p><p>Wpis Storm na Harbor</p>',
    Regatta: '<p>They raced. Harbor Post is free to read.</p><p>Wpis Regatta na Harbor</p>',
  };

  test('masks a closing template that has the title in it', () => {
    const html = `<p>${BODY}</p><p>Wpis Ferry na Harbor</p>`;

    expect(listUnmaskedLines(html, { otherStories })).toEqual([BODY]);
  });

  test('masks a closing sentence that shares its paragraph', () => {
    const footer = ' Harbor Post is free to read.';

    const lines = listUnmaskedLines(BODY + footer, {
      otherStories: { Storm: `It blew.${footer}`, Regatta: `They raced.${footer}` },
    });

    expect(lines).toEqual([BODY]);
  });

  test('masks a footer of many short paragraphs', () => {
    const footer = [...'ABCDEFGH'].map((name) => `<p>Pier ${name}</p>`).join('');

    const lines = listUnmaskedLines(BODY + footer, {
      otherStories: { Storm: `It blew.${footer}`, Regatta: `They raced.${footer}` },
    });

    expect(lines).toEqual([BODY]);
  });

  test('removes the suffix that most titles have', () => {
    const { title } = maskHtml(BODY, {
      title: 'Ferry - Coast and Sea',
      otherStories: {
        'Storm - Coast and Sea': 'It blew.',
        'Regatta - Coast and Sea': 'They raced.',
      },
    });

    expect(title).toBe('Ferry');
  });

  test('keeps a closing sentence that is in a minority of the stories', () => {
    const forecast = 'Winds will be light.';
    const otherStories = Object.fromEntries(
      [...'ABCDEFG'].map((name, index) => [name, `Day ${name}. ${index < 2 ? forecast : ''}`]),
    );

    expect(listUnmaskedLines(`Fog. ${forecast}`, { otherStories })).toEqual([`Fog. ${forecast}`]);
  });

  test('keeps a text that the source has published three times', () => {
    expect(listUnmaskedLines(BODY, { otherStories: { Storm: BODY, Regatta: BODY } })).toEqual([
      BODY,
    ]);
  });
});
