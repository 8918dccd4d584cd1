import { parseBlocks } from '../../../src/articles/parseBlocks';
import { findLinkLists } from '../../../src/narration/omissions/findLinkLists';
import { listParagraphs } from '../../../src/narration/omissions/paragraphs';
import { buildList, listMiddleTexts } from './storyFixture';

const PROSE = `<p>${'The ferry left the northern pier on time. '.repeat(20)}</p>`;
const TITLES = ['Ayr', 'Oban', 'Troon', 'Wick'].map((port) => `How to spend a day in ${port}`);

function buildLink(title: string) {
  return `<a href="https://harbor.test/">${title}</a>`;
}

function listOmittedTexts(html: string) {
  return findLinkLists(listParagraphs(parseBlocks(html))).map(({ block }) => block.text);
}

test('omits a reading list in which some titles have no link', () => {
  const list = buildList(TITLES.map((title, index) => (index % 2 ? buildLink(title) : title)));

  expect(listOmittedTexts(`${PROSE}<p>Try these guides:</p>${list}`)).toEqual(TITLES);
});

test('omits a run of linked headlines with their publishers', () => {
  const teasers = TITLES.map((title) => `<h2>${buildLink(title)}</h2><p>Harbor Post</p>`);

  expect(listOmittedTexts(PROSE + teasers.join(''))).toHaveLength(8);
});

test('keeps linked headings that have prose under them', () => {
  const sections = TITLES.map((title) => `<h2>${buildLink(title)}</h2>${PROSE}`);

  expect(listOmittedTexts(sections.join(''))).toEqual([]);
});

test('omits the unanswered questions that open a story', () => {
  const questions = ['What is a ferry?', 'Who built it?', 'Why?'];

  expect(listOmittedTexts(buildList(questions) + PROSE)).toEqual(questions);
});

test('has no cue for a table of links', () => {
  const row = `<tr><td>${buildLink('Ayr')}</td><td>${buildLink('Oban')}</td></tr>`;

  expect(listMiddleTexts(`<table>${row}${row}</table>`)).toEqual([]);
});
