import type { Block, TextBlock } from '../../articles/blocks';
import type { ScriptLine } from '../addCues';
import { isHeading } from '../omissions/paragraphs';

/** As in "Step 1:", "(2)", "ONE." and "Second,". */
const NUMBERED_TEXT_PATTERN =
  /^(?:[a-zà-ž]+ )?\(?\d+[.):](?!\d)|^step \d|^(?:one|two|three|four|five|six|seven|eight|nine|ten)[.:]|^(?:first|second|third|fourth|fifth)(?:ly)?[,:]/i;
const ROMAN_NUMERALS =
  'I II III IV V VI VII VIII IX X XI XII XIII XIV XV XVI XVII XVIII XIX XX'.split(' ');
/** Another initial follows that of a name, as in "I. M. Pei". */
const ROMAN_NUMBER_PATTERN = /^[IVX]{1,5}(?=[.)](?:$| (?![A-Z]\.))|$)/;

/** Speaks the numbers of ordered lists, and those of sections in digits instead of Roman numerals. */
export function addItemNumbers(lines: ScriptLine[], blocks: Block[]): ScriptLine[] {
  let previousBlock: Block | undefined;
  return lines.map((line) => {
    const block = blocks[line.blockIndex];
    if (line.isCue || block === previousBlock || block?.type !== 'text') return line;
    previousBlock = block;
    const text = readRomanNumber(line.text, block);
    return { ...line, text: block.listMarker?.endsWith('.') ? addNumber(text, block) : text };
  });
}

/** A nested item has the numbers of its parents too, as in "2.1.", since the voice cannot indent. */
function addNumber(text: string, { containers }: TextBlock): string {
  if (NUMBERED_TEXT_PATTERN.test(text)) return text;
  return `${containers.flatMap(({ itemNumber }) => itemNumber ?? []).join('.')}. ${text}`;
}

function readRomanNumber(text: string, block: TextBlock): string {
  const numeral = ROMAN_NUMBER_PATTERN.exec(text)?.[0] ?? '';
  const number = ROMAN_NUMERALS.indexOf(numeral) + 1;
  // "X" alone is a name.
  if (number === 0 || text === 'X') return text;
  return isHeading(block) || block.text === `${numeral}.`
    ? number + text.slice(numeral.length)
    : text;
}
