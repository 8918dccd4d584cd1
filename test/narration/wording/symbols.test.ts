import { listBodyTexts } from '../narrationFixture';

function readParagraph(html: string): string {
  return listBodyTexts(`<p>${html}</p>`).join(' ');
}

describe.each<[string, [string, string][]]>([
  [
    'a symbol with a meaning',
    [
      ['It takes n * m steps.', 'It takes n times m steps.'],
      ['It has 2**8 berths.', 'It has 2 to the power of 8 berths.'],
      ['It grows as x^2 or e^x.', 'It grows as x squared or e to the power of x.'],
      ['Keep draft &lt;= depth.', 'Keep draft at most depth.'],
      ['We load → sail → moor.', 'We load, then sail, then moor.'],
      ['Fares are ▲2% today.', 'Fares are up 2% today.'],
      ['Press ← to steer.', 'Press left arrow to steer.'],
      ['Split it at the | sign.', 'Split it at the pipe sign.'],
      ['Delete *.log first.', 'Delete star dot log first.'],
      ['The horn sounds a B♭ twice.', 'The horn sounds a B flat twice.'],
      ['It lies in [1, 10] always.', 'It lies in (1, 10) always.'],
      ['It is width * depth.', 'It is width times depth.'],
      ['Pets on deck: ❌', 'Pets on deck: no'],
      ['It is a 4★ hotel.', 'It is a 4-star hotel.'],
      ['Test <code>!moored</code> first.', 'Test not moored first.'],
    ],
  ],
  [
    'leaked markup',
    [
      ['It is \\emph{very} late \\cite{marsh}.', 'It is very late.'],
      ['It is $\\sim$5\\% late.', 'It is about 5% late.'],
      ['Let $n-1$ sail.', 'Let n minus 1 sail.'],
      ['It is [b]late[/b] again.', 'It is late again.'],
      ['It is late &lt;!-- more --&gt; again.', 'It is late again.'],
      ['We ate fish &amp;amp;amp; chips.', 'We ate fish and chips.'],
      ['Take ports[i] next.', 'Take ports i next.'],
    ],
  ],
  [
    'a command or an identifier',
    [
      ['Run <code>ferry sail --port ayr -n 3 at dawn</code> now.', 'Run (a piece of code) now.'],
      ['It broke in 3f2a9bc1 today.', 'It broke in (a long identifier) today.'],
    ],
  ],
  [
    'a citation number',
    [
      ['It sank in 2019<sup>3</sup> at dawn.', 'It sank in 2019 at dawn.'],
      ['It sank in fog<sup>3</sup> at dawn.', 'It sank in fog at dawn.'],
      ['Fog is common (Figure 2).', 'Fog is common.'],
      ['Fares rose by 5%.2', 'Fares rose by 5%.'],
      ['It sank.(7) Nobody knew.', 'It sank. Nobody knew.'],
    ],
  ],
])('%s', (_kind, cases) => {
  test.each(cases)('turns %j into %j', (html, expectedText) => {
    expect(readParagraph(html)).toBe(expectedText);
  });
});

test.each([
  'Ada scored the most goals (12). Ben had the most saves (3).',
  'Start node1. Then stop node2. Last comes node3.',
  'The grades are calm (1), rough (2), and wild (3).',
  'git log -p -n shows each change that the crew made.',
  'Fares rose 10%,20',
  'Flight 6E-21 is late.',
  'It visits |V| ports.',
])('leaves %j as it is', (text) => {
  expect(readParagraph(text)).toBe(text);
});

test('does not read the asterisks of a name as products', () => {
  expect(readParagraph('We saw M*A*S*T twice.')).toBe('We saw MAST twice.');
});

test('does not read a separator between numbers as a product', () => {
  expect(readParagraph('Deck 3 · 5 cabins')).toBe('Deck 3, 5 cabins');
});
