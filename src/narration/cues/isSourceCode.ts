import type { TextBlock } from '../../articles/blocks';
import { getQuoteId, isCode } from '../omissions/paragraphs';

/** Programs whose names start no sentence in lower case. */
const COMMANDS =
  'sudo|apt|apt-get|dnf|yum|pacman|brew|pkg|winget|choco|npm|npx|pnpm|pip3?|pipx|conda|rustup|cargo (?:add|build|install|new|run|test)|go (?:build|get|install|mod|run|test)|yarn (?:add|build|dev|install)|dotnet|mvn|gradle|git|docker|kubectl|terraform|gcloud|ollama|curl|wget|ssh|scp|rsync|mkdir|chmod|chown|cd|ls|rm|cp|mv|grep|systemctl|journalctl|python3?|ffmpeg';

const TAB_PATTERN =
  /^(?:bash|bun|c|c#|c\+\+|console|cpp|csharp|css|curl|dockerfile|go|html|java|javascript|js|json|jsx|kotlin|npm|php|plaintext|pnpm|powershell|python|ruby|rust|sh|shell|sql|swift|terminal|text|toml|ts|tsx|typescript|xml|yaml|yarn)$/i;

const LINE_PATTERN = new RegExp(
  [
    // A shell command.
    `^(?:${COMMANDS})(?!.* (?:and|are|is|the) )(?: [a-z~./$"'-]|$)`,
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
  return lines.filter((line) => LINE_PATTERN.test(line.trim())).length >= lines.length / 2;
}

/** Whether `block` could be the tab above a block of code, which names its language or its tool. */
export function isCodeTab({ tag, text, containers }: TextBlock): boolean {
  return tag === 'p' && containers.length === 0 && !text.includes(' ') && TAB_PATTERN.test(text);
}
