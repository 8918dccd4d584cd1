import type { TextBlock } from '../../articles/blocks';
import { getQuoteId, isCode } from '../omissions/paragraphs';

/** Programs whose names start no sentence in lower case. */
const COMMANDS =
  'sudo|apt|apt-get|dnf|yum|pacman|brew|pkg|winget|choco|npm|npx|pnpm|pip3?|pipx|conda|rustup|cargo (?:add|build|install|new|run|test)|go (?:build|get|install|mod|run|test)|yarn (?:add|build|dev|install)|dotnet|mvn|gradle|git|docker|kubectl|terraform|gcloud|ollama|curl|wget|ssh|scp|rsync|mkdir|chmod|chown|cd|ls|rm|cp|mv|grep|systemctl|journalctl|python3?|ffmpeg';

const LINE_PATTERN = new RegExp(
  [
    // A shell command.
    `^(?:${COMMANDS})(?: [a-z~./$"'-]|$)`,
    // An assignment, or a call.
    '^[a-z_$][\\w.$[\\]"\']+ ?[-+:]?= ?\\S',
    '^[a-z_$][\\w.:$]*\\((?!s\\))(?:.*\\)[;,]?)?$',
    // A declaration or a query.
    '^(?:import [\\w{*"]|from [\\w.]+ import |#include|#!/|(?:const|let|var) \\w+ ?[:=])',
    '^(?:(?:async|export|public|private|static|pub) )*(?:def|fn|func|function) \\w+\\(',
    '^(?:SELECT .{1,200} FROM|INSERT INTO|CREATE TABLE|ALTER TABLE|DELETE FROM) ',
    // A line of markup.
    '^<(?:/[a-z]|[a-z][^>]*="|[a-z][^>]*>[^<]*</).*>$',
    // The start or the end of a body.
    '^.*(?:\\{|; ?\\}|\\w\\([^()]*\\);)$',
    '^[)\\]}]+[;,]?$',
  ].join('|'),
);

/** A line such as "profit = the fares minus the fuel" only starts as code does. */
const PROSE_PATTERN = / (?:and|are|is|of|the) /;

/** Whether `block` is a program or a command that its author wrote as a paragraph or a list item. */
export function isSourceCode(block: TextBlock): boolean {
  if (block.tag !== 'p' || '.!?:'.includes(block.text.slice(-1))) return false;
  // A formula, which is often set as a quote, looks like an assignment.
  if (getQuoteId(block) !== undefined) return false;
  // One name in a list is a term, which the voice can say.
  if (block.listMarker !== null) {
    return /[ /]/.test(block.text) && isCode({ ...block, listMarker: null });
  }
  if (block.text.includes('{\n') && block.text.endsWith('}')) return true;
  const lines = block.text.split('\n');
  const codeLines = lines.filter(
    (line) => LINE_PATTERN.test(line.trim()) && !PROSE_PATTERN.test(line),
  );
  return codeLines.length >= lines.length / 2;
}
