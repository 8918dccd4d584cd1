import { listBodyTexts } from './narrationFixture';

/** Returns eight paragraphs of prose. */
export function listSentences(vessel: string) {
  return Array.from(
    { length: 8 },
    (_, index) =>
      `${vessel} ${index} left the northern pier on time, with every seat sold and with a hold full of mail, timber and flour for the villages on the far side of the sound.`,
  );
}

export const OPENING = listSentences('Ferry');
export const ENDING = listSentences('Tug');

function joinParagraphs(texts: string[]) {
  return `<p>${texts.join('</p><p>')}</p>`;
}

/** Lists what the voice says for `html` at the end of a story. */
export function listClosingTexts(html: string, language = 'en') {
  const story = { sourceHost: 'harborboats.test', language };
  return listBodyTexts(joinParagraphs(OPENING) + html, story).slice(OPENING.length);
}

/** Lists what the voice says for `html` in the middle of a story. */
export function listMiddleTexts(html: string, language?: string) {
  return listClosingTexts(html + joinParagraphs(ENDING), language).slice(0, -ENDING.length);
}

export function buildLink(title: string, host = 'harborboats.test') {
  return `<a href="https://${host}/a">${title}</a>`;
}
