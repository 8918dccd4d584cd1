import { ATTRIBUTION_LINES, READ_MORE_LABELS } from '../../articles/feedText/footerPhrases';

/** What software writes around the text of a feed's item, as sources of regular expressions. */

const COUNTED_NOUN =
  '(?:points?|(?:up)?votes?|comments?|repl(?:y|ies)|responses?|posts?|participants?|views?|likes?|words|kommentare?|antworten|commentaires?|coment[aá]rios?|commenti|reacties?)';
export const COUNTER = `\\d[\\d,.]{0,9}k? (?:more )?${COUNTED_NOUN}`;

const STORY_NOUN = '(?:article|story|post|entry|item|topic|review)';
/** The rest of a line that is not a sentence. */
const UNPUNCTUATED_REST = '(?:(?![a-z]{4}[.!?] ).){1,140}(?<![.!?:…])$';

/** A line of an item's statistics and buttons consists of these. */
// prettier-ignore
export const STATUS_TERMS = [
  COUNTER, `(?:score|${COUNTED_NOUN}):? ?\\(?\\d+`, '(?:posted|submitted) by \\S+', 'last post(?:er| by).*',
  'read \\d+ remaining paragraphs', '\\d+ chars', 'permalink', '(?:add (?:a|new) |no )?comments?', 'discuss(?:ion)?', 'trackbacks?',
  '(?:e-?mail|digg|share|tweet|print) this', '(?:add|save) to [\\w.]+', 'share on \\w+',
];

/** These are a whole line, or follow the last sentence of one. */
// prettier-ignore
export const ENDINGS = [
  ...ATTRIBUTION_LINES,
  `this ${STORY_NOUN}\\b.{0,200} (?:first appeared|appeared first|was (?:originally |first )(?:posted|published)) (?:on|in|at) .+`,
  // The title before this is not part of the match.
  'was (?:originally published (?:in|by) \\D+ on|first posted on) .+',
  // A pointer to the rest, with the site's name or the time.
  `(?:${READ_MORE_LABELS.join('|')})(?: \\([^a-z]+h?\\d*\\)| (?:on|at|auf|bei|sur|en|su|em|op) \\S+(?: \\S+){0,3})?`,
  `(?:read|view|see) (?:more of )?(?:this|the (?:full|entire|original|complete))(?: ${STORY_NOUN})? (?:on|at) \\S+(?: \\S+){0,3}`,
  `(?:view |read )?(?:the )?(?:full|entire|original) ${STORY_NOUN}(?: here)?`,
  'lire l.article(?: complet)?(?: sur \\S+)?', '(?<=\\[ ?)(?:this is a content summary only|contains quote post)[^\\]]*',
  '(?<=[[(])(?:more|mehr|weiter|suite|más|mais|meer)', '(?:more|mehr|weiter|suite|meer)(?= ?(?:\\.{3}|[…»›→>]))',
  `(?:discuss|comment on) this ${STORY_NOUN}.{0,30}`, 'discuss on(?: \\S+){1,5}', 'log in (?:or register )?to post comments', '(?:reply|respond|comment)(?: to this \\w+)? (?:via|by) e-?mail',
  '(?:via|h/t|hat tip)(?!.*[.!?]$)(?::? \\S+){0,3}',
];

/** These are a whole line. */
// prettier-ignore
export const METADATA_LINES = [
  `(?:statistics: )?(?:posted|submitted|uploaded|filed) (?:by|on|in|under|at|to) (?!the )${UNPUNCTUATED_REST}`,
  `(?:statistik: )?(?:verfasst|geschrieben|gepostet|publié|posté|publicado|postado|pubblicato|geplaatst) (?:von|par|por|da|door) ${UNPUNCTUATED_REST}`,
  'by [^|]{3,40} \\| .{0,30}\\d{4}(?: \\| .{0,80})?',
  'this entry was posted (?:on|in) .+', '.+ is a post from: .{1,60}', 'pages?:(?: \\d\\d?){2,}',
  '(?:author(?:s|\\(s\\))?|publication date|date published|pmc?id|doi|issn|sku|vendor|guid|full changelog|url|web(?:site)?|permalink|file ?size|labels?|podcast(?=: play in)|\\w+ tags) ?:(?!.* [a-z]{3,}[.!?]["”]?$).*',
  '\\d{4}-\\d\\d-\\d\\d[ t]\\d\\d:[\\d:+z-]+', '.{0,200} \\w{3}, \\d\\d/\\d\\d/\\d{4} - \\d\\d:\\d\\d', 'download(?: \\w+){0,3} \\(.{0,20}\\d ?mb', 'no related posts',
  // The citation that a journal puts before an abstract.
  '.{0,100}published online: .{0,20}\\d{4}.*', '.{0,100}[,.] (?:online )?(?:ahead of print|early ?view)', '[^.]{0,100}, volume \\d+, issue \\d+(?:, .{0,50})?',
  '.{0,60}\\. \\d{4}[ ;].{0,60} doi: .+', '\\[[^\\]]{1,80}\\] published \\w{3} .{1,20}',
  // What stands for a missing text, and the labels of fields.
  'null|undefined|n/a', 'no (?:content|description|abstract|summary)(?: (?:is )?(?:available|provided))?', 'abstract|tags|categories',
  '\\S{0,60}\\d+×\\d+ [\\d.]+ [km]b', 're: https?:\\S+',
  // What is addressed to the recipient of a mailing or the subscriber of a feed.
  '(?:view|read|open) (?:this |it )?(?:e-?mail |newsletter |issue )?(?:in (?:your|a) (?:web )?browser|on the web|online)',
  '(?:the use of )?this (?:rss )?feed is .{0,30}(?:personal|non-?commercial).*',
  'thank(?:s| you) for (?:reading|subscribing|using|keeping|following)\\b.{0,60}\\b(?:rss|(?:my|our|the|this) feed)\\b.*',
];

/** A line of names. */
export const BYLINE_PATTERN =
  /^(?:[Bb]y|Von|Par|Por):?(?: (?:(?:and|und|et|e|y|&) )?\p{Lu}[\p{L}.'’-]{0,30},?){2,40}$(?<![.,])/u;

/** A label with a URL, a host, an e-mail address, a handle or an international telephone number. */
export const LABELLED_ADDRESS_PATTERN =
  /^[^:]{1,40}: ?(?:https?:\/\/\S+|[\w.@-]{1,80}\.[a-z]{2,6}(?:\/\S*)?|@\w+|\+[\d ()-]{8,20})$/;

/** The line that starts the footer of a mailing. */
export const MAILING_FOOTER_PATTERN =
  /^(?:you(?: are|.re) receiving|you received) this (?:e-?mail|newsletter|message|because you (?:subscribed|signed|opted))|^this (?:e-?mail|message) was sent to|^our mailing address is|^want to change how you receive/i;

/** These precede the first sentence, in its line. */
// prettier-ignore
export const OPENING_LABEL_PATTERN = new RegExp(`^(?:${[
  '(?:\\S+ Announce Type: \\S+ )?Abstract(?:[:.]|(?= (?:The|This|An?|In|We|Background) )) (?=[A-Z])',
  '[Bb]y(?: [A-Z][a-zà-ž]+| [A-Z]\\.){2,4} (?=(?:The|This|An?|In|It|When|As|If|After|For|On|We) [a-z])',
  '(?:Estimated r|R)eading [Tt]ime: (?:< )?\\d+ min(?:ute)?s? ',
  '(?:Listen|Watch) now(?: \\(\\d+ \\w+\\))? \\| ',
].join('|')})`, 'g');
