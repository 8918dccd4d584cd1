import type { Block, TextBlock } from '../../articles/blocks';
import type { ScriptLine } from '../addCues';
import { getItemNumber } from '../omissions/paragraphs';

/** As in "(2)", "Step 1:", "ONE." and "Second,". */
const NUMBERED_TEXT_PATTERN =
  /^\(?\d\d?[.):](?!\d)|^(?:number|step) \d|^(?:one|two|three|four|five|six|seven|eight|nine|ten)[.:]|^(?:first|second|third|fourth|fifth)(?:ly)?[,:]/i;

/** Starts the first sentence of each item of an ordered list with the item's number. */
export function addItemNumbers(lines: ScriptLine[], blocks: Block[]): ScriptLine[] {
  let previousBlock: Block | undefined;
  return lines.map((line) => {
    const block = blocks[line.blockIndex];
    if (line.isCue || block === previousBlock || block?.type !== 'text') return line;
    previousBlock = block;
    return block.listMarker?.endsWith('.') ? { ...line, text: addNumber(line.text, block) } : line;
  });
}

/** A nested item has the numbers of its parents too, as in "2.1.", since the voice cannot indent. */
function addNumber(text: string, { containers }: TextBlock): string {
  const numbers = containers.flatMap(({ itemNumber }) => itemNumber ?? []);
  const isNumbered = NUMBERED_TEXT_PATTERN.test(text) || getItemNumber(text) === numbers.at(-1);
  return isNumbered ? text : `${numbers.join('.')}. ${text}`;
}
