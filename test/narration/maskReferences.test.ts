import { listUnmaskedLines } from './itemFixture';

const PAGE = { isExcerpt: false, feedTextKind: undefined };

/** Converts each `{text}` in `template` to a link. */
function addLinks(template: string) {
  return template.replace(/\{([^{}]+)\}/g, '<a href="https://courier.test/">$1</a>');
}

describe('reference links', () => {
  test.each([
    'The pump works again. (Ann Lee, {link 1} and {link 2})',
    'The pump works again. {Commit.} Fixes bug {#4711}',
    'The pump works again. ({slides}, {video})',
    'The pump works again. ({Rope Shop}/{Chandlery})',
    'The pump works again. [{Courier}]',
    'The pump works again. (via {Bob Ray})',
    'The pump works again. {Full list of pumps}',
    '{#4711} from annlee - The pump works again.',
  ])('masks them in %s', (template) => {
    const html = `<ul><li>${addLinks(template)}</li></ul>`;

    expect(listUnmaskedLines(html, PAGE)).toEqual(['The pump works again.']);
  });

  test.each([
    'Fix the tides by <a href="/ann">@ann</a> in <a href="/12">#12</a>',
    'Fix the tides (<a href="/12">#12</a>) (<a href="/a1">a1b2c3d</a>)',
    '<a href="/a1">a1b2c3d</a> Fix the tides',
  ])('masks the references of the change %s', (change) => {
    expect(listUnmaskedLines(`<ul><li>${change}</li></ul>`)).toEqual(['Fix the tides']);
  });

  test.each([
    'The pump (shown in this {video}) works.',
    'The mayor ({Ann Lee}) agreed.',
    'The talk (video) was long.',
    'The pump failed again. {↩}',
    'We thank Capt. {Ann Lee}',
    'The pump failed again. {Nobody noticed.}',
    'It sank. {Video} of the rescue is rare.',
    '{#4711} was the worst bug.',
  ])('keeps the prose in %s', (template) => {
    const html = `<ul><li>${addLinks(template)}</li></ul>`;

    expect(listUnmaskedLines(html, PAGE)).toEqual([template.replace(/[{}]/g, '')]);
  });
});

describe('footnotes in plain text', () => {
  test.each(['[1]', '¹', '*'])('masks the note that %s refers to', (mark) => {
    const html = `<p>It left.${mark}</p><p>${mark} At noon.</p>`;

    expect(listUnmaskedLines(html, PAGE)).toEqual([`It left.${mark}`]);
  });

  test.each([
    [['It left.', '[1] At noon.']],
    [['It costs 2 * 3.', '* Rope', '* Tar']],
    [['It *left* early.', '*sigh*']],
  ])('keeps the lines %j', (lines) => {
    expect(listUnmaskedLines(lines.join('<br>'), PAGE)).toEqual(lines);
  });
});

describe('sponsors', () => {
  test('masks a list of sponsors', () => {
    const html = '<p>This episode is sponsored by:</p><ul><li>Rope Shop.</li></ul><p>It left.</p>';

    expect(listUnmaskedLines(html)).toEqual(['It left.']);
  });

  test('masks a labelled advertisement', () => {
    const html = addLinks('<p>It left.</p><p>Sponsor: {Rope Shop} has every knot. Try it.</p>');

    expect(listUnmaskedLines(html)).toEqual(['It left.']);
  });

  test('keeps the sponsors of a bill', () => {
    const html = addLinks('<p>The bill is sponsored by:</p><ul><li>{Ann Lee} of Skerry</li></ul>');

    expect(listUnmaskedLines(html)).toEqual(['The bill is sponsored by:', 'Ann Lee of Skerry']);
  });
});
