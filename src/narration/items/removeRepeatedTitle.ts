import type { ScriptLine } from '../addCues';
import { buildComparisonKey } from '../buildComparisonKey';
import { SENTENCE_END_PATTERN } from '../sentences/textEndings';
import { cleanSpokenText } from '../wording/cleanSpokenText';

interface Story {
  title: string;
  body: ScriptLine[];
}

/** A shorter title, such as a name, can be a prefix of the body by coincidence. */
const MIN_PREFIX_LENGTH = 20;
/** A title that was cut from the body is no longer than this many of its sentences. */
const MAX_TITLE_SENTENCE_COUNT = 8;
const MIN_RESTATED_WORD_COUNT = 3;
/** What a headline leaves out of a sentence. */
const FILLER_WORDS = new Set(
  'a an the is are was were has have been now der die das ein eine ist sind hat wurde le la les un une est'.split(
    ' ',
  ),
);

/** Returns `story` without its first sentence, or else its title, if the two say the same. */
export function removeRepeatedTitle(story: Story, language: string): Story {
  const { title, body } = story;
  const spokenTitle = cleanSpokenText(title, language);
  const [first, second] = body;
  if (first && !first.isCue && restatesTitle(first.text, spokenTitle)) {
    if (second && !second.isCue) return { title, body: body.slice(1) };
    if (restatesTitle(spokenTitle, first.text)) {
      // An aggregator's copy lacks the dash between the headline and its publisher.
      const text = SENTENCE_END_PATTERN.test(first.text) ? first.text : spokenTitle;
      return { title: '', body: [{ ...first, text }, ...body.slice(1)] };
    }
  }
  return startsWithTitle(body, spokenTitle) ? { title: '', body } : story;
}

function listContentWords(text: string): string[] {
  return text
    .split(' ')
    .map(buildComparisonKey)
    .filter((word) => word !== '' && !FILLER_WORDS.has(word));
}

/** Whether `title`, or its part after a label such as "Guide:", starts with the words of `sentence`. */
function restatesTitle(sentence: string, title: string): boolean {
  const words = listContentWords(sentence);
  // A statement answers a question instead of repeating it.
  const isAnswer = title.endsWith('?') && !sentence.endsWith('?');
  if (words.length < MIN_RESTATED_WORD_COUNT || isAnswer) return false;
  return [title, title.replace(/^.*?[:.|–—-] /, '')].some((part) =>
    `${listContentWords(part).join(' ')} `.startsWith(`${words.join(' ')} `),
  );
}

/** Whether `title` was cut from the start of `body`, or is most of a short body's opening. */
function startsWithTitle(body: ScriptLine[], title: string): boolean {
  const titleKey = buildComparisonKey(title);
  let openingKey = '';
  for (const { text, isCue } of body.slice(0, MAX_TITLE_SENTENCE_COUNT)) {
    if (!isCue && openingKey.length < titleKey.length) openingKey += buildComparisonKey(text);
  }
  if (titleKey.length < MIN_PREFIX_LENGTH) return openingKey === titleKey;
  const isCut = /(?:…|\.{3})$/.test(title);
  const isMostOfOpening =
    body.length <= MAX_TITLE_SENTENCE_COUNT && openingKey.length <= 2 * titleKey.length;
  return openingKey === titleKey || (openingKey.startsWith(titleKey) && (isCut || isMostOfOpening));
}
