import { listBodyTexts } from '../narrationFixture';

const [OPENING, ENDING] = ['The ferry', 'The tug'].map(
  (vessel) =>
    `${vessel} left the northern pier on time, with every seat sold and with a hold full of mail, timber and flour for the villages on the far side of the sound.`,
);

export const IMAGE = '<img src="/pier.png">';
export const CODE = '<pre>sail --north</pre>';
export const TABLE =
  '<table><tr><th>Port</th><th>Time</th></tr><tr><td>Ayr</td><td>9</td></tr></table>';

/** Lists what the voice says for `html` between two paragraphs of prose. */
export function listMiddleTexts(html: string, options?: Parameters<typeof listBodyTexts>[1]) {
  return listBodyTexts(`<p>${OPENING}</p>${html}<p>${ENDING}</p>`, options).slice(1, -1);
}

export function buildElements(tag: string, texts: string[]) {
  return texts.map((text) => `<${tag}>${text}</${tag}>`).join('');
}

export function buildList(texts: string[], tag = 'ul') {
  return `<${tag}>${buildElements('li', texts)}</${tag}>`;
}
