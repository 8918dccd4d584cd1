import type { Lexicon } from './lexicon';

/** "If you like boats, " */
const CONDITION = '(?:if|to|for(?! example| instance)|whether|in the meantime) .{0,160}, ';
const POLITE_FORMULA =
  "(?:please|(?:be|make) sure to|feel free to|do(?:n't| not) (?:hesitate|forget) to|you (?:can|may|might)(?: also)?(?: want to| like to)?|(?:we|i) (?:recommend|invite|encourage) you(?: to)?) ";
const CONNECTIVE = '(?:so|and|or|but|then|also|just|plus|finally),? ';
/** English has no form for the imperative, so a verb is one where it starts the main clause. */
const CLAUSE_START = `^(?:[^:]{3,30}: )?(?:${CONNECTIVE})?(?:${CONDITION})?(?:${CONNECTIVE})?(?:${POLITE_FORMULA}){0,2}`;

/** Up to five words of a noun phrase. */
const MODIFIERS = '(?:(?!(?:an?|the|to|of|in|on|is|are|was|with|for|that) )\\S+ ){0,5}';
const ARTICLE = 'articles?|posts?|blogs?|guides?|reviews?|round-?ups?|lists?|tutorials?|videos?';
const PUBLICATION = `${ARTICLE}|coverage|podcasts?|episodes?|e-?books?|cookbooks?|webinars?|checklists?|templates?|resources?|comparison|picks|page|(?:web)?site`;
const SERVICE =
  'apps?|platform|software|calculator|services?|solutions?|courses?|collections?|selection|shop|store|community|team|staff|experts?|specialists?|advis[eo]rs?|attorneys';
const NETWORK =
  '(?:twitter|x|facebook|instagram|linkedin|youtube|tiktok|pinterest|threads|bluesky|mastodon|discord|telegram|whatsapp|google news|social media)';
const THIS_STORY = 'this (?:article|story|(?:blog )?post|content|column|interview|transcript)';

function buildImperative(verbs: string[]): string {
  return `${CLAUSE_START}(?:${verbs.join('|')})`;
}

// prettier-ignore
export const ENGLISH: Lexicon = {
  appeals: [
    buildImperative([
      '(?:contact|e-?mail|tag) (?:us|me)', '(?:contact|call|e-?mail) our', '(?:reach out to|get in touch with|connect with) (?:us|me|our)', '(?:talk|speak) (?:to|with) our', '(?:drop|send|shoot) (?:us|me) an? (?:line|note|message|e-?mail|tip)', `follow .{1,50} on ${NETWORK}`,
      '(?:subscribe|sign.?up) (?:now|today|here|below|(?:to|for) (?:our|my))', '(?:subscribe|sign.?up) .{0,60}(?:newsletters?|inbox)', 'get .{1,80} (?:in|to) your inbox', '(?:click|tap) (?:here|(?:on )?the (?:link|button) below|.{0,20}to jump)', 'fill (?:out|in) the form below',
      '(?:shop|browse|download|check out) (?:some of )?(?:our|my)(?!.* below)', '(?:learn|read|find out) more (?:about|in|on|at|here)', 'use (?:the |my |our )?(?:promo |discount |coupon )?code \\S+ .{0,40}(?:% off|discount)',
      'donate (?:now|today|here)', 'become an? (?:\\w+ )?(?:patron|subscriber|supporter)', 'support (?:us|(?:our|my) work|\\w+ journalism)',
    ]),
    // Contact
    'give us a call', '(?:contact|call|visit) us (?:today|now|at|online)', 'can be (?:reached|contacted) (?:at \\S+ ?(?:@|at )|by e-?mail|on twitter)\\w*', '(?:reach|contact|e-?mail) (?:him|her|the (?:author|reporter|writer)) at \\S+ ?(?:@|at )\\w+', '^(?:do you )?(?:have|got) a (?:news |story )?tip',
    `(?:follow|find|like|join) (?:us|me|along) (?:\\S+ ){0,2}on ${NETWORK}`,
    // Subscriptions
    '(?:subscrib(?:e|ing)|sign(?:ing)? up|join) .{0,60}(?:our|my)(?: \\S+){0,3} (?:newsletters?|(?:e-?)?mail(?:ing)? list|channel|patreon|substack|facebook group|discord)', 'forget to subscribe',
    'already (?:a (?:subscriber|member)|have an account)(?=\\?)', '(?:subscribe|register|sign in|log in).{0,40} to (?:continue|keep) reading', 'never miss (?:an?|another) (?:story|post|update|recipe|episode)', 'preferred source (?:on|in) google',
    // Comments
    '(?:let (?:us|me) know|tell (?:us|me)|share|leave|sound off|to hear) .{0,100}(?:in the comments?|comments? (?:section )?below)', 'leave (?:me |us )?a (?:star )?(?:comment|rating)(?= below|[.!)])', 'comment below',
    "(?:we|i)(?:'d| would) love to hear (?:from you|(?:about )?your|what you|how you)", 'let (?:us|me) know (?:what you|how (?:it|you)|your|if (?:you|this))', `(?:rate|share) (?:${THIS_STORY}|this recipe)`, `if you(?:'ve)? (?:enjoy(?:ed)?|liked?|loved?) ${THIS_STORY}`,
    // Donations and commissions
    'help (?:us|me) by donating', 'consider (?:supporting (?:us|me|our|my)|becoming an? (?:\\w+ ){0,3}(?:subscriber|supporter|patron))', '(?:can|please|consider) buy(?:ing)? me a coffee', 'supports? (?:our journalism|(?:this|my|our) (?:blog|(?:web)?site))',
    '(?:contains?|(?:we|i) use|links .{0,40}(?:are|be)) (?:\\w+ ){0,2}affiliate links?', '(?:earns? (?:us|me)|(?:we|i) (?:may |might |will |can )?(?:earn|receive|get)) an? (?:\\w+ )?commission', 'from qualifying purchases',
  ],
  notices: [
    // Origin
    `^(?:.{3,20}: )?${THIS_STORY} (?:was|is|has been) (?:\\w+ly |first |last |also )?(?:(?:re)?published|reprinted|(?:written|authored|produced|supported|funded) (?:by|in)|distributed|sponsored|brought to you|edited|condensed|adapted from|translated|made possible)`, `^${THIS_STORY} (?:has been|was|will be) updated(?=\\.?$)`,
    '^this is an? (?:guest|sponsored) (?:post|article)', `^a version of ${THIS_STORY}`, '^(?:originally|first) (?:published|posted) (?:on|at) [^,]*(?:, \\d{4}\\.?)?$', '^(?:republished|reprinted|reproduced) (?:with|by) (?:kind )?permission', '^this is a (?:developing|breaking)(?: news)? story', 'check back (?:\\w+ )?for (?:\\w+ )?updates', 'story has not been edited by',
    // Credits
    'contributed (?:reporting|to this (?:report|story|article))', '^with (?:files|inputs?) from', '^(?:his|her|their) (?:writing|work) has (?:also )?appeared in', '^(?:my |our )?thanks(?: again)? to .{2,60} for sponsoring', '^thank(?:s| you)(?: so much)? for (?:reading|listening|watching|stopping by)(?=.{0,20}$)',
    // Disclaimers
    '(?:views|opinions) (?:and \\w+ )?(?:expressed (?:here|above|are|in this)|are (?:my|our) own)', 'for (?:general )?(?:information(?:al)?|educational) purposes only', "^(?:this|nothing|none of|the (?:information|content)).{0,80} (?:is|constitutes?|as|be|for) (?:not )?(?:legal|medical|financial|investment|tax|professional)(?:,? \\w+){0,3} advice",
    'no positions? in any of the (?:stocks|securities) mentioned', 'has a disclosure policy', '(?:accurate|correct|in stock) (?:as of|at) (?:the )?time of', '(?:is a|are) registered trademarks? of', 'contains forward-looking statements', 'our terms of (?:use|service) and privacy policy', 'protected by recaptcha',
    // Sign-offs
    '^write to .{3,40} at \\S+ ?(?:@|at) ?\\w+', '^(?:catch|get) (?:all )?the latest.{0,60} (?:news|updates|headlines)', '^for (?:media|press) [ei]nquiries', '^let (?:us|me) know(?=[.!]?$| if there)', '^if you have any (?:\\w+ )?(?:questions|comments|feedback|suggestions).{0,80} (?:us|me|reach out)',
  ],
  pageNotes: [
    // Navigation
    '^(?:scroll down|keep scrolling) (?:for|to (?:read|find out|learn))', '^(?:feel free to |you can )(?:skip|jump) (?:ahead|down|straight|to)', '^(?:feel free to |you can )?(?:click|tap) (?:on )?(?:the|an?|any|each) (?:\\w+ )?(?:links?|titles?|headings?|images?|photos?) (?:below|above|to (?:enlarge|jump|read))', '^you can now listen to .{1,40} articles',
    // Production
    `^(?:.{3,20}: )?${THIS_STORY} (?:was|is|has been) (?:(?:originally|first) published|republished|cross-?posted|(?:created|generated|translated) (?:using|with)|(?:sponsored|paid for|brought to you) by)`,
    // Consent
    '^this (?:content|embed|video) .{0,60}(?:privacy|cookie) (?:preferences|settings|choices)', '^we need your (?:consent|permission) to (?:load|show|display)', '^(?:we|this (?:web)?site) uses? cookies (?:to (?:improve|enhance|give you|ensure|personali[sz]e)|and (?:similar|other))',
    // Subscriptions
    '^thanks for reading [^,.]{3,40}(?=!$)', '^this post is public', '^.{3,40} is a reader-supported publication', `^(?:enjoying|enjoyed|liked?) ${THIS_STORY}(?=\\?)`, '^(?:did you find|was) this (?:article|page|post) (?:helpful|useful)', '^pin (?:this |it )?for later',
    // Commissions
    '^(?:use|(?:save|get) .{1,80} (?:using|with)) (?:my|our) (?:discount|promo|coupon|referral) code',
  ],
  pointers: [
    buildImperative([
      'check ?(?:\\w+ )?out', 'check (?:our|my|this|(?:the )?price)', 'read(?! on)', '(?<!you \\w{3,6} )see', '(?:see|view|find|explore) (?:all|more|our|my|the (?:full|complete))', 'watch(?! out| for)', 'listen to(?! your)', 'browse', 'refer to', '(?:take|have) a (?:\\w+ )?look',
      '(?:head|go) (?:over )?to (?:our|my)', 'visit (?:our|my)', '(?:learn|find out|discover) (?:all|how|why|what|about)', "don't miss",
    ]),
    '^for (?:even )?(?:more|further)(?: (?:info(?:rmation)?|details|on|about|tips|ideas)|(?=,))', 'for (?:more(?: info(?:rmation)?| details)?|details)(?=\\.?$)(?<=^(?:visit|go to|consult) .*)', '^(?:to|you can) (?:learn|read|find out) more',
    'you (?:may|might) also (?:like|enjoy)', '(?:details|information) .{0,20}can be found', '^more (?:on|about|info(?:rmation)?|details)', "here(?:'s| is) (?:(?:our|my) (?:full|guide|review|post|article)|(?:an?|the) (?:\\w+ )?link)",
    "^(?:we|i)(?:'ve| have)?(?: also)? (?:wrote|written|cover(?:ed)?) .{0,100}(?:post|article|guide)", '^(?:relevant |related |official )?(?:reviews?|articles?|posts|links?|homepage|website)(?=:)',
  ],
  details: ['^more', '(?:for|learn|read|see|find|out|know) (?:even )?more', 'details?', 'info(?:rmation)?', 'see also', 'website', 'check (?:the )?price', '^re(?:levant|lated)'],
  requests: [
    buildImperative([
      'apply', 'book', 'browse', 'buy', 'call', 'claim', 'contact', 'discover', 'download', 'enroll?', 'explore', 'get (?:started|in touch|an?|your|our|my)', 'give .{1,30} a try', 'grab', 'join', 'let .{1,40} help', '(?:pre-?)?order', 'partner with', 'reach out',
      'register', 'request', 'schedule', 'see (?:how|if|it in)', 'shop', 'sign.?up', 'start (?:an?|your)', 'subscribe', '(?:talk|speak|connect) (?:to|with)', 'try', 'unlock', 'use (?:our|my)', 'visit',
    ]),
  ],
  pitches: [
    "we(?: also| proudly| can| will|'ll)? (?:offer|provide|speciali[sz]e|help(?! it)|pride ourselves|take pride|guide you)", "we(?:'re| are)(?: always)? (?:here (?:to|for)|(?:happy|ready) to help|(?:committed|dedicated) to)", "we(?:'ve| have) (?:helped|(?:got )?you covered)", "we(?:'d| would) love to (?:help|show|work)", 'let us help',
    `our ${MODIFIERS}(?:${SERVICE}),? (?:\\S+ ){0,5}(?:can (?:guide|assist)|helps?|offers?|provides?|(?:is|are) (?:always )?(?:here|ready|happy|designed|dedicated|committed))`,
  ],
  benefits: [
    'helps', '(?:can|to|will) help', 'offers', 'provides', 'delivers', 'speciali[sz]es', 'simplifies', 'streamlines', 'automates', 'empowers', 'enables', 'makes it', '(?:gives|lets|allows) you', '(?:tools?|platforms?|solutions?) like', '^with .{3,40} you',
    '(?:is|are) (?:here|designed|committed|dedicated|your)', 'has you covered', 'comes in', 'trusted', 'all-in-one', 'look no further', '^(?:here )?at .{3,40} (?:we|our)',
  ],
  products: [
    `(?:our|my) ${MODIFIERS}(?:${PUBLICATION}|${SERVICE})(?!.{0,20} below)`,
    `(?:this|these|other|related|previous|full) ${MODIFIERS}(?:${ARTICLE})`,
  ],
  incentives: [
    "today(?!')", 'now(?=[.!]?$| to | and | for )', '(?:for|your|our|my|risk).free', 'free (?:\\S+ ){0,2}(?:account|plan|download|e-?book|guide|template|quote|estimate|consultation)', '(?:a|free) demo', '(?:free|day) trial', 'no.obligation', '\\d+% off',
  ],
  reader: ['you', 'your', 'yours(?:elf)?'],
  publisher: ['we', 'our', '(?<!the )us'],
  continuations: [
    "it (?:has|covers|explains|includes|lets|also)", "it(?:'s| is) (?:free|packed|full of)", '(?:there|in it|inside),? (?:you|we|i)', "you(?:'ll| will) (?:also )?(?:get|find|learn|receive)", "we(?:'ll| will) \\w+ you", '(?:be sure to )?check (?:it|them) out', 'thank(?:s| you)(?! to)', 'or', "(?:we|i)(?:'d| would) love",
  ],
  dependents: ['its?', 'they', 'these', 'those', 'this', 'that', 'both', 'each', 'then', 'otherwise', 'but', 'however', 'and', 'plus', '(?:\\S+ ){1,2}also'],
  exemptions: [
    '(?<!that |being )said', 'says', 'told', 'according to', 'for comment', 'police', 'sheriff', '(?:help|hot|life|crisis )line', 'samaritans', 'suicide', '911', '988',
    '^(?:tl.{0,2}dr|in short|update|correction)', '(?<=[,–—-] )(?:but (?!you|if|for|please|feel|check)\\w+|which is why)',
  ],
  headings: [
    '(?:choose|trust|contact|about|follow|support|join|visit) us', 'work with (?:me|us)', 'can (?:we |i )?help(?: you)?(?=\\??$)', 'our services', 'why (?:you can )?(?:trust|choose)', 'get in touch', 'stay (?:connected|in touch)', 'share your', 'subscribe', 'newsletter', 'free (?:trial|demo|consultation|quote)',
    '^(?:are you |do you )?(?:ready|need|want|looking|interested in|curious|tired of|not sure) .*(?=\\?)',
  ],
  appendices: ['faqs?', 'frequently asked'],
  biographies: [
    'is (?:\\S+ ){0,5}(?:writer|editor|reporter|journalist|correspondent|columnist|contributor|blogger)', '(?:writes|reports|blogs) (?:about|on|for)', 'covers .{3,80} for', 'has been (?:writing|covering|reporting)',
  ],
};
