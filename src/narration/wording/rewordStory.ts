import type { SpokenParagraph } from '../omissions/paragraphs';
import { translatePhrase } from '../phrases/buildPhrase';
import { INTERVIEW_LABELS } from '../phrases/cues';
import { applyRules } from './applyRules';
import { parseRomanNumeral } from './rules/numeralRules';
import { listStoryRules } from './rules/storyRules';

/** "Q:", "Q3." or "Q – ". The group is the number. */
const QUESTION_LABEL_PATTERN = /^Q ?(\d\d?)?(?:[:.)]| [-–—]) (?=\S)/;
const ANSWER_LABEL_PATTERN = /^A(?:ns)?\d?\d?(?:[:.)]| [-–—]) (?=\S)/;
/** The numeral of "IV. Sails", but not the first initial of "V. S. Marsh". */
const SECTION_NUMERAL_PATTERN = /^[IVX]{1,5}(?=[.)](?: (?![A-Z]\.)|$))/;

/** Rewrites what only the other sentences identify, such as "A:" after "Q:", or "V." beside "II.". */
export function rewordStory(paragraphs: SpokenParagraph[], language: string): SpokenParagraph[] {
  const questionLabel = translatePhrase(INTERVIEW_LABELS.question, language);
  const answerLabel = translatePhrase(INTERVIEW_LABELS.answer, language);
  const story = paragraphs.flatMap(({ sentences }) => sentences.map(({ text }) => text)).join('\n');
  const rules = language === 'en' ? listStoryRules(story) : [];
  const hasSections = /^II[.)](?: |$)/m.test(story);
  let awaitsAnswer = false;

  function readLabel(text: string, { block }: SpokenParagraph): string {
    const [label, number] = QUESTION_LABEL_PATTERN.exec(text) ?? [];
    // "Q3: Sales rose" is a quarter.
    if (questionLabel && label && (!number || block.text.includes('?'))) {
      awaitsAnswer = true;
      return `${number ? `${questionLabel} ${number}` : questionLabel}: ${text.slice(label.length)}`;
    }
    if (awaitsAnswer && ANSWER_LABEL_PATTERN.test(text)) {
      awaitsAnswer = false;
      return text.replace(ANSWER_LABEL_PATTERN, `${answerLabel}: `);
    }
    if (!hasSections) return text;
    return text.replace(SECTION_NUMERAL_PATTERN, (numeral) =>
      String(parseRomanNumeral(numeral) ?? numeral),
    );
  }

  if (rules.length === 0 && !hasSections && !story.includes('Q')) return paragraphs;
  return paragraphs.map((paragraph) => ({
    ...paragraph,
    sentences: paragraph.sentences.map((sentence) => {
      const text = applyRules(readLabel(sentence.text, paragraph), rules);
      return text === sentence.text ? sentence : { ...sentence, text };
    }),
  }));
}
