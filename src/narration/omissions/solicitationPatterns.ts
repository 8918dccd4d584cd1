import { uniq } from 'es-toolkit/array';

const CONDITION_PATTERN =
  /^(?:if|to|for(?! example| instance)|whether|once|in the meantime)\b.{0,140}/i;
const LABEL_PATTERN = /^[^:]{3,20}: /;
const CONNECTIVE_PATTERN = /^(?:so|and|or|then|also),? /i;
const POLITE_FORMULA_PATTERN =
  /^(?:please|just|(?:be|make) sure to|feel free to|do(?:n.t| not) (?:hesitate|forget) to|you (?:can|may)(?: also)?) /i;

/** Lists the endings of `sentence` that could start with the verb of a request. */
export function listClauses(sentence: string): string[] {
  const condition = CONDITION_PATTERN.exec(sentence)?.[0];
  const offsets = condition
    ? [...condition.matchAll(/, /g)].map(({ 0: comma, index }) => index + comma.length)
    : [LABEL_PATTERN.exec(sentence)?.[0].length ?? 0];
  return uniq([0, ...offsets]).map((offset) =>
    sentence.slice(offset).replace(CONNECTIVE_PATTERN, '').replace(POLITE_FORMULA_PATTERN, ''),
  );
}

function compileRequests(requests: string[]): RegExp {
  return new RegExp(`^(?:${requests.join('|')})\\b`, 'i');
}

/** A request that is the publisher's wherever it stands. */
// prettier-ignore
export const CONTACT_REQUEST_PATTERN = compileRequests([
  '(?:contact|call|e-?mail|visit|follow|support) us', 'give us a call',
  '(?:talk|speak|chat|reach out|get in touch|connect|partner) (?:to|with) (?:us|(?:one of )?our)', '(?:contact|call) our',
  '(?:let (?:us|me) know|tell (?:us|me)|share your)\\b.{0,100}\\bcomments?', '(?:leave|drop) (?:me |us )?a comment', 'comment below',
  'share this (?:article|post|blog|story|guide)', 'pin (?:this|it for later)',
]);

/** A request to follow a link, if the sentence has one. */
// prettier-ignore
export const LINK_REQUEST_PATTERN = compileRequests([
  '(?:browse|check out|discover|download|explore|grab|head (?:over )?to|join|listen to|order|read|see|shop|sign up for|subscribe to|take a look at|try|view|visit|watch) (?:\\w+ ){0,3}(?:our|my)',
  '(?:learn|read|find out|discover|explore|see|hear|view) (?:more|all|also)', 'check out (?:this|these|another)',
  '(?:read|see|view|find) the (?:full|complete|review)', '(?:visit|see|read|check out|refer to) .{1,80} (?:for|to learn) more',
  '(?:book|schedule|request|start|claim|get) (?:an?|your) (?:\\S+ ){0,3}(?:demo|trial|consultation|quote|call)',
  'get started(?: for free| today| now|$)', 'try .{1,40} free', 'get in touch', 'shop (?:.{1,40} now|\\w+[\'’]s)', '(?:use|get) (?:our|my) free', '(?:subscribe|sign up) (?:now|today|on|for more)',
  '(?:hier|mehr dazu) (?:finden|lesen|erfahren|findet|findest|geht)',
]);

/** A verb that starts a request, but also a step of a guide. */
// prettier-ignore
export const IMPERATIVE_PATTERN = compileRequests([
  'apply', 'book', 'browse', 'call', 'check out', 'contact', 'discover', 'download', 'explore', 'find out', 'follow', 'get (?:started|more|a quote)', 'give', 'join',
  'learn (?:more|how)', 'order', 'partner with', 'reach out', 'register', 'request', 'schedule', 'see (?:how|what)', 'sign up', 'start your', 'submit your',
  'subscribe', 'place your', 'take the (?:first|next) step', 'try', 'visit',
]);

/** Marks a request in a story's last paragraphs. */
export const CLOSING_REQUEST_PATTERN =
  /^(?:are you )?ready (?:to|for) .*\?$|\b(?:contact us|give us a call|with us today|or call us)\b/i;

export const URGENCY_PATTERN = /\btoday\b(?!['’])|\bnow(?:[.!]?$| to )/i;

export const READER_PATTERN = /\byour?\b/i;
export const SELLER_PATTERN =
  /\b(?:our (?:\w+ ){0,2}(?:team|experts|services?|solutions?|platform|program|products)|we (?:offer|provide|deliver|specialize|can help)|we.re here to)\b/i;
