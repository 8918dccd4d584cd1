import { formatSummaryInput } from '../../src/summaries/formatSummaryInput';

function formatBodies(bodies: string[]) {
  return formatSummaryInput(bodies.map((body) => ({ sourceName: 'S', title: 'T', body })));
}

test('sends a single article whole', () => {
  const body = 'word '.repeat(20_000);

  expect(formatBodies([body])).toBe(`Source: S\nTitle: T\n\n${body}`);
});

test('limits each long article of several, and leaves a short one whole', () => {
  const sections = formatBodies(['a'.repeat(90_000), 'b']).split('\n\n---\n\n');

  expect(sections.map((section) => section.length)).toEqual([40_021, 21]);
});

test('splits no surrogate pair', () => {
  expect(formatBodies([`a${'😀'.repeat(30_000)}`, 'b'])).not.toMatch(/\p{Surrogate}/u);
});
