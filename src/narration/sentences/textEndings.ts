export const SENTENCE_END_PATTERN = /[.!?。！？]["'”’»“)」]{0,3}$/;

/** Articles, conjunctions, and the prepositions and possessives that always precede their noun. */
const OPEN_WORDS = new Set(
  [
    'a an the of and or than from into between your our their its & A An At The With',
    'der die das dem des und oder von vom im zum zur für dass eine einem einen einer eines',
    'le les la et du une aux el los las y del una il di della het een van de',
  ].flatMap((words) => words.split(' ')),
);

/** Whether `text` ends with a word that no sentence, heading or line of verse ends with. */
export function hasOpenEnding(text: string): boolean {
  const wordIndex = text.lastIndexOf(' ') + 1;
  const word = text.slice(wordIndex);
  // A capitalized word, as in "Plan A", is open only at the start of a sentence.
  const isName = /^[A-Z]/.test(word) && /[^.!?] $/.test(text.slice(0, wordIndex).slice(-2));
  return OPEN_WORDS.has(word) && !isName;
}
