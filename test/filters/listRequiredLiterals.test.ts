import fc from 'fast-check';
import { RE2JS } from 're2js';
import { compileCondition } from '../../src/filters/compileCondition';
import { listRequiredLiterals } from '../../src/filters/listRequiredLiterals';
import { validateCondition } from '../../src/filters/validateCondition';

test.each([
  ['\\b(sponsored|partner post)\\b', ['sponsored', 'partner post']],
  ['^(?:live|video):', ['live', 'video']],
  ['\\d+% off', ['% off']],
  ['colou?r', ['colo']],
  ['(night |day )?ferry', ['ferry']],
  ['win.*tickets', ['tickets']],
  ['episode [0-9|]{1,3}', ['episode ']],
])('the pattern %s requires one of %j', (pattern, expectedLiterals) => {
  expect(listRequiredLiterals(pattern)).toEqual(expectedLiterals);
});

test.each(['\\d+', '((night) ferry)?', '\\p{Greek}', '\\x41', '[[:digit:]x]', '(?P<name>.)'])(
  'the pattern %s requires no known literal',
  (pattern) => {
    expect(listRequiredLiterals(pattern)).toEqual(['']);
  },
);

test('a rule matches exactly the texts that re2js matches', () => {
  const characters = [...'abABσς🚢 ]}'];
  const operators = '| | ( ( (?: (?i) ) ) ) ? * + {0,2} {,} { . ^ $ [ [^ [a|] \\ \\b \\('.split(
    ' ',
  );
  const generateText = (units: string[]): fc.Arbitrary<string> =>
    fc.string({ unit: fc.constantFrom(...units) });
  const conditions = generateText([...characters, ...operators])
    .map((value) => ({ field: 'title', op: 'regex', value }) as const)
    .filter((condition) => validateCondition(condition) === null);

  fc.assert(
    fc.property(conditions, fc.array(generateText(characters)), (condition, texts) => {
      const isMatch = compileCondition(condition);
      const regex = RE2JS.compile(condition.value, RE2JS.CASE_INSENSITIVE);

      const matches = texts.filter((text) => isMatch(text));

      expect(matches).toEqual(texts.filter((text) => regex.matcher(text).find()));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
