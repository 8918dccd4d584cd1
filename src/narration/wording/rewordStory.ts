import type { SpokenParagraph } from '../omissions/paragraphs';
import { applyRules } from './applyRules';
import { readLabels } from './readLabels';
import { removeRepeatedSubstitutes } from './removeRepeatedSubstitutes';
import { listStoryRules } from './rules/storyRules';

/** Rewrites what a sentence alone leaves uncertain, from the evidence of the story's other sentences. */
export function rewordStory(paragraphs: SpokenParagraph[], language: string): SpokenParagraph[] {
  const story = paragraphs.flatMap(({ sentences }) => sentences.map(({ text }) => text)).join('\n');
  const rules = listStoryRules(story, language);
  const rewordedParagraphs = readLabels(paragraphs, language).map((paragraph) => ({
    ...paragraph,
    sentences: paragraph.sentences.map((sentence) => {
      const text = applyRules(sentence.text, rules);
      return text === sentence.text ? sentence : { ...sentence, text };
    }),
  }));
  return removeRepeatedSubstitutes(rewordedParagraphs, language);
}
