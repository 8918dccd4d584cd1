import { convertTextToHtml } from '../../src/feeds/parsing/feedText';

const LONG_LINE = 'The first ferry of the year left the northern pier an hour';

test('joins the lines of a wrapped sentence', () => {
  expect(convertTextToHtml(`${LONG_LINE}\n\tlate.`)).toBe(`<p>${LONG_LINE} late.</p>`);
});

test.each([
  ['The sea is calm', 'and the tide is full'],
  [LONG_LINE, 'https://harbor.test/ferry'],
])('keeps %j apart from %j', (line, nextLine) => {
  expect(convertTextToHtml(`${line}\n${nextLine}`)).toBe(`<p>${line}</p><p>${nextLine}</p>`);
});
