import type { SpokenParagraph } from '../omissions/paragraphs';
import { translatePhrase } from '../phrases/buildPhrase';
import { INTERVIEW_LABELS } from '../phrases/cues';

const QUESTION_LABEL_PATTERN = /^Q ?(\d\d?)?(?:[:.)]| [-–—]) (?=\S)/;
const ANSWER_LABEL_PATTERN = /^A(?:ns)?\d?\d?(?:[:.)]| [-–—]) (?=\S)/;

/** Writes out the "Q:" and "A:" of an interview. Without a question before it, "A:" names an option. */
export function readLabels(paragraphs: SpokenParagraph[], language: string): SpokenParagraph[] {
  const questionLabel = translatePhrase(INTERVIEW_LABELS.question, language);
  const answerLabel = translatePhrase(INTERVIEW_LABELS.answer, language);
  const hasQuestion = paragraphs.some(({ block }) => block.text.includes('Q'));
  if (!questionLabel || !hasQuestion) return paragraphs;
  let awaitsAnswer = false;

  function readLabel(text: string, { block }: SpokenParagraph): string {
    const [label, number] = QUESTION_LABEL_PATTERN.exec(text) ?? [];
    // "Q3: Sales rose" is a quarter.
    if (label && (!number || block.text.includes('?'))) {
      awaitsAnswer = true;
      return `${number ? `${questionLabel} ${number}` : questionLabel}: ${text.slice(label.length)}`;
    }
    if (!awaitsAnswer || !ANSWER_LABEL_PATTERN.test(text)) return text;
    awaitsAnswer = false;
    return text.replace(ANSWER_LABEL_PATTERN, `${answerLabel}: `);
  }

  return paragraphs.map((paragraph) => ({
    ...paragraph,
    sentences: paragraph.sentences.map((sentence) => ({
      ...sentence,
      text: readLabel(sentence.text, paragraph),
    })),
  }));
}
