import type { SpokenParagraph } from '../omissions/paragraphs';
import { applyRules } from './applyRules';
import { readLabels } from './readLabels';
import { removeRepeatedSubstitutes } from './removeRepeatedSubstitutes';
import { listStoryRules } from './rules/storyRules';

function applyStoryRules(paragraphs: SpokenParagraph[], language: string): SpokenParagraph[] {
  const story = paragraphs.flatMap(({ sentences }) => sentences.map(({ text }) => text)).join('\n');
  const rules = listStoryRules(story, language);
  if (rules.length === 0) return paragraphs;
  return paragraphs.map((paragraph) => ({
    ...paragraph,
    sentences: paragraph.sentences.map((sentence) => {
      const text = applyRules(sentence.text, rules);
      return text === sentence.text ? sentence : { ...sentence, text };
    }),
  }));
}

/** Rewrites what a sentence alone leaves uncertain, from the evidence of the story's other sentences. */
export function rewordStory(paragraphs: SpokenParagraph[], language: string): SpokenParagraph[] {
  const rewordedParagraphs = applyStoryRules(readLabels(paragraphs, language), language);
  return removeRepeatedSubstitutes(rewordedParagraphs, language);
}
