import fc from 'fast-check';
import { formatSummaryInput } from '../../src/summaries/formatSummaryInput';

function formatBodies(bodies: string[], maxLength: number) {
  return formatSummaryInput(
    bodies.map((body) => ({ sourceName: 'S', title: 'T', body })),
    maxLength,
  );
}

test('gives long articles equal shares of what short ones leave', () => {
  const input = formatBodies(['a'.repeat(900), 'b', 'c'.repeat(500)], 235);

  expect(input.split('\n\n---\n\n').map((section) => section.length)).toEqual([100, 21, 100]);
});

test('never exceeds the limit or splits a surrogate pair', () => {
  const bodyLists = fc.array(fc.string({ unit: 'binary', minLength: 30 }), { minLength: 1 });
  const property = fc.property(
    bodyLists,
    fc.integer({ min: 100, max: 600 }),
    (bodies, maxLength) => {
      const input = formatBodies(bodies, maxLength);

      expect(input.length).toBeLessThanOrEqual(maxLength);
      expect(input).not.toMatch(/\p{Surrogate}/u);
    },
  );

  fc.assert(property, { seed: 1 });
});
