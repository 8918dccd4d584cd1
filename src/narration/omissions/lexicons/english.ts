import type { Lexicon } from './lexicon';

const CONDITION =
  '(?:if|to|for(?! example| instance)|whether|(?:once|when) you.re ready|while you.re here|before you go|now that|in the meantime|meanwhile)';
const POLITE_FORMULA =
  "(?:please|(?:be|make) sure (?:to|you)|feel free to|do(?:n't| not) (?:hesitate|forget) to|why not|you(?<!(?:so|where|that|when|how|what|because) you) (?:can|may|might|should)(?: also| always| even)?(?: want to| like to)?|(?:we|i) (?:highly |also |strongly )?(?:recommend|suggest|invite|encourage)(?: that)? you(?: to)?)";
const CONNECTIVE = '(?:so|and|or|but|then|also|just|simply|now|next|plus|finally|go|come|do)';
/** English has no form for the imperative, so a verb is one where it starts a clause. */
const CLAUSE_START = `(?:^(?:${CONNECTIVE},? )?${CONDITION} .{0,160}, |^|^\\D{3,45}(?:[:—–…] ?| - )|${POLITE_FORMULA} )(?:${CONNECTIVE},? ){0,2}`;

const MODIFIERS = '(?:(?!(?:an?|the|to|of|in|on|is|are|was|with|for|that) )\\S+ ){0,5}';
const PUBLICATION =
  '(?:articles?|posts?|blog|guides?|reviews?|round-?ups?|lists?|stor(?:y|ies)|coverage|series|tutorials?|recipes?|podcasts?|episodes?|videos?|e-?books?|books?|cookbooks?|white ?papers?|webinars?|reports?|checklists?|templates?|worksheets?|printables?|resources?|comparison|picks|tips|page|(?:web)?site|library|case stud(?:y|ies))';
const SERVICE =
  '(?:apps?|platform|software|tools?|calculator|services?|solutions?|products?|programs?|courses?|classes|collections?|selection|range|catalog(?:ue)?|shop|store|showroom|office|clinic|plans?|packages?|membership|community)';
const STAFF =
  '(?:team|staff|experts?|specialists?|professionals|advis[eo]rs?|consultants?|technicians|engineers|agents|attorneys|lawyers|coaches|teachers|instructors|dentists|doctors|designers|company|agency|firm)';
const NETWORK =
  '(?:twitter|x|facebook|instagram|linkedin|youtube|tiktok|pinterest|threads|bluesky|mastodon|discord|telegram|whatsapp|flipboard|google news|social media|socials)';
/** An address, a telephone number or the name of a medium. */
const CONTACT_METHOD = `(?:e-?mail|phone|website|@\\w+|\\.(?:com?|org|net|edu)|\\d{3}[ .)-]+\\d{3}|${NETWORK})`;
/** With a day after it, a request is an invitation to an event or a deadline. */
const WITHOUT_DAY = '(?!.{0,40} (?:on|by|this|next) (?:mon|tues|wednes|thurs|fri|satur|sun)day\\b)';
const THIS_STORY =
  '(?:this|the above) (?:sponsored )?(?:list|article|story|(?:blog )?post|blog|piece|report|guide|review|recipe|content|column|interview|page|(?:web)?site|video|episode|work|press release)';
const PROFESSION =
  '(?:writer|author|editor|reporter|journalist|correspondent|columnist|contributor|blogger|copywriter|critic|producer|photographer|freelancer|(?:co-?)?founder|strategist|marketer|creator|enthusiast|intern|fellow|professor|lecturer|director|manager|executive|officer|head of|ceo|president|specialist|expert|consultant|engineer|developer|researcher|analyst|coach|dietitian|student|graduate)';

/** Unlike `CLAUSE_START`, it does not match the step of a tutorial after a label or a connective. */
const NAVIGATION_START = '^(?:if [^,]{1,80}, )?(?:feel free to |you can )?';

function inImperative(verbs: string[]): string {
  return `${CLAUSE_START}(?:${verbs.join('|')})`;
}

// prettier-ignore
export const ENGLISH: Lexicon = {
  appeals: [
    // Contact
    inImperative([
      '(?:contact|text|message|visit|follow|support|tag|tweet|dm) us', '(?:contact|follow|tag|dm) me', `(?:join us|e-?mail (?:us|me))${WITHOUT_DAY}`, 'call us(?: (?:to|if|or|and|with|when|any ?time|directly|toll)|(?! [a-z]))', '(?:contact|call|e-?mail) (?:one of )?our',
      '(?:talk|speak|chat|reach out|write|get in touch|connect|partner|work) (?:to|with) (?:us|me|(?:one of )?our)', 'reach (?:us|me)', `(?:follow|connect with) .{1,50} on ${NETWORK}`,
      '(?:drop|send|shoot|leave) (?:us|me) (?:an?|your)', 'give (?:us|me) (?:an?|your) (?:\\S+ )?(?:call|shout|follow|like|try|star|rating|review|feedback|thoughts|opinion)', `share (?:it with|with your|this ${PUBLICATION}|this(?! \\w+ with (?:the|your) (?!friend|family|follower|network)))`, 'pin (?:this|it|me)(?! \\w+ (?:the|place)\\b)', 'spread the word',
      'subscribe (?:now|today|here|below|for|on|and|wherever|so you|to (?:our|my|get|receive|read|continue|unlock))', 'sign.?up (?:now|today|here|below|for (?:free|our|my)|to (?:our|my|get|receive))',
      '(?:fill (?:out|in)|complete|use) (?:our|the) (?:\\w+ )?form below', '(?:click|tap|hit) (?:on )?(?:here|(?:the|this) (?:\\w+ )?(?:link|button|banner) (?:below|above))',
      '(?:shop|browse|download|check out) (?:all |the rest of |some of )?(?:our|my)(?!.* below)', 'click (?:through (?:for|to|each)|on (?:an?|any|each) (?:\\w+ )?(?:link|section|image|photo))', 'watch (?:my|our) (?:\\w+ )?video below', '(?:click|tap|expand) (?:to (?:jump|enlarge|expand|view|play)|for)', 'use (?:the |my |our )?(?:promo |discount |coupon )?code .{1,60} (?:off|discount)', 'stay tuned', '(?:jump|skip) (?:ahead |down |straight |right )?to (?:our|my|the end|.{1,50} section)', 'donate (?:now|today|here)', 'become an? (?:\\w+ )?(?:member|patron|subscriber|supporter)', 'support (?:our|my|independent|local journalism)',
    ]),
    'give us a (?:call|ring|shout)', '(?:or|and) (?:contact|call|e-?mail) us', '(?:contact|call) us (?:today|now|at|on|for)', 'stay (?:connected|in touch) with (?:us|me)',
    'share (?:with us your|your .{1,40} with us)', 'forget to subscribe', "(?:i|we)(?:'d| would) love an? (?:\\w+ )?(?:comment|rating|review)",
    'can be contacted (?:at|on|by|via)', `can be reached (?:at|on|by|via) .{0,50}${CONTACT_METHOD}`, '(?:reach|contact|e-?mail) (?:him|her|the (?:author|reporter|writer)) (?:at|on|by|via)',
    '(?:have|got) an? (?:news |story |confidential )(?:tip|idea)', '(?:have|got) a (?:tip|story)(?=\\?| to (?:share|tell)\\?| for us)',
    // Subscriptions
    "(?:subscrib\\w+|sign\\w*|join\\w*|get|receive|follow(?!.up)|you).{0,100} (?:our|my)(?: \\S+){0,3} (?:newsletters?|(?:e-?)?mail(?:ing)? list|youtube channel|patreon|substack|facebook (?:group|page)|discord (?:server|community)|(?:whatsapp|telegram) (?:channel|group))",
    '(?:straight|directly|right|delivered|sent) (?:in)?to your inbox', '(?<!you |they )(?:get|receive) .{1,80} (?:in|to) your inbox', 'unsubscribe (?:at )?any ?time', 'already (?:a (?:subscriber|member)|have an account)(?=\\?)',
    '(?:log|sign) in to (?:read|comment|continue(?! [a-z]))', '(?:^|(?:subscri\\w+|register|sign \\w+|log in|trial|account|upgrade).{0,40} )to (?:continue|keep) reading', 'never miss (?:an?|another) (?:story|post|update|recipe|episode)', 'preferred source (?:on|in) google',
    `(?:follow|find|like|join|tag|connect with|reach out to) (?:us|me|along) (?:\\S+ ){0,2}on ${NETWORK}`, 'tag (?:me|us)',
    // Comments
    "(?:let (?:us|me) know|tell (?:us|me)|share|leave|drop|post|ask|sound off|to (?:hear|know)) .{0,100}(?:in the comments?|comments? (?:section |box )?below)", '(?:leave|drop) (?:me |us )?a (?:\\w+ )?(?:comment|rating)(?! above| in (?:the|your) (?:code|file|source)| explaining| on the (?:pull|issue|line))', 'comment below', '(?:questions?|thoughts|feedback) down below',
    "(?:we|i)(?:'d| would)? (?:love|like|want) to hear (?:from you|(?:about )?your|what you|how)", 'let (?:us|me) know (?:what you|how (?:it|you)|your|if (?:you|this))', 'rate this (?:recipe|article|post)', `shar(?:e|ing) ${THIS_STORY}`,
    `if you(?:'ve)? (?:enjoy(?:ed)?|liked?|loved?|found|find) ${THIS_STORY}`,
    // Donations and commissions
    'help (?:us|me) by donating', 'hit (?:the|that) (?:like|subscribe) button', 'consider (?:donating(?: (?:to (?:us|our|my|this|support|help|keep)|today|now|here|via|so|if)|(?! [a-z]))|supporting (?:us|me|our|my)|subscribing|making a donation|becoming an? (?:\\w+ ){0,3}(?:subscriber|supporter|patron))', 'buy(?:ing)? me a coffee', 'support(?:s|ing)? (?:our (?:journalism|reporting)|(?:this|the) (?:blog|(?:web)?site))', 'reader.supported', 'readers like you',
    '(?:contains?|includes?|(?:we|i) use|links .{0,40}(?:are|be)) (?:\\w+ ){0,2}affiliate links?', '(?:earns?|receives?|get|make) (?:an? )?(?:small(?<=\\b(?:we|i|may)\\b.{1,30})|affiliate) commissions?', '(?:earns? (?:us|me)|(?:we|i) (?:may|might|will|can) (?:earn|receive)) an? (?:\\w+ )?commission', '(?:from|commissions? on) qualifying purchases', '(?:discount|promo|coupon) code(?=:)', 'with (?:the )?(?:offer|promo|discount|coupon) code', 'like to support (?:us|me|our|my)', '^to contact (?:us|the (?:author|reporter|editor))', 'off your first (?:order|purchase|box|month)', '^(?:learn|read|find out) more (?:about|in|on|at)', 'no credit card (?:is )?(?:required|needed)',
    '(?:discount|promo|coupon) code \\S+ (?:for|to (?:get|save)) \\$?\\d+', 'through (?:the included|(?:one of )?(?:my|our)) (?:affiliate )?links?', 'helps? (?:to )?support (?:this|my|our) (?:blog|(?:web)?site)', 'independently (?:selected|chosen) by our editors', '(?:we|i) may (?:receive|earn) compensation',
    // Navigation
    '(?:using|via|through|at|in) the (?:links?|recipe card) below(?! the)', '(?:^\\w+|more|details|photos|rest|continues) after the jump',
    // Consent
    'cookies on your device(?=\\W*$)', '(?:disable|turn off) your ad.?blocker', '(?:we|this (?:web)?site) uses? cookies (?:to (?:improve|enhance|give you|ensure|personali[sz]e|provide)|and (?:similar|other))', 'thank you for (?:subscribing|signing up|completing|your (?:feedback|submission))',
  ],
  notices: [
    `^(?!this (?:report|episode|work) was (?:published|written))(?:.{3,20}: )?${THIS_STORY} (?:was|is|has been) (?:\\w+ly |first |last |also )?(?:(?:re)?published|posted|reprinted|(?:written|created) (?:by|for|with|using|in (?:\\d|partnership|collaboration))|authored|produced|distributed|sponsored|supported|funded|paid for|brought to you|edited|condensed|adapted(?! from my)|translated|generated|reviewed|made possible|provided|syndicated|excerpted|(?:a )?part of|not (?:intended|sponsored))`,
    '^(?:the above|this) sponsored', '^(?:feature|header|cover)d? (?:image|photo) (?:by|via|courtesy)', '^(?:his|her|their) (?:writing|work) has (?:also )?(?:appeared|been (?:featured|published))', 'not constitute (?:an? )?(?:endorsement|offer|recommendation)', '^this is an? (?:guest|sponsored|paid|contributed) (?:post|article|blog)', '^(?:my |our |many )?thank(?:s| you)(?: again)? to .{2,60} for sponsoring', 'all (?:images|photos|photographs|opinions) (?:are|were|by|courtesy)', '(?:not|never|n.t) (?:get |been )?(?:paid|compensated|sponsored) (?:for|to|by) .{0,30}(?:reviews?|write|post)', '^(?:the (?:article|post) was )?(?:originally|first) (?:published|posted|appeared)(?!.*, (?:the|it|his|her|this (?!post|article))\\b)', '(?:republished|reprinted|reproduced|used) (?:here )?(?:with|by) (?:kind )?permission', 'you may (?:reproduce|republish)', '^nutrition(?:al)? (?:information|facts|values) .{0,40}(?:estimates?|calculated)', `^${THIS_STORY} (?:has been|was|will be) updated(?=\\.?$)`, '^this is a (?:developing|breaking)(?: news)? story', 'check back (?:\\w+ )?for (?:\\w+ )?updates', 'feel free to (?:ask|reach out|get in touch)', 'may not be (?:reproduced|republished|copied)', '^a version of this', 'has not been edited by',
    'contributed (?:reporting|to (?:this|the) (?:report|story|article))', "^.{0,30}(?:(?:writer|reporter|journalist|correspondent|editor)s?|news'|press') .{5,100} contributed", '^.{5,80} contributed from \\D{3,25}(?=$)', '^(?:additional |with )?(?:reporting|editing|writing|files|inputs?) (?:by|from)',
    '(?:views|opinions) (?:and \\w+ )?(?:expressed (?:here|above|are|in this|on this|by (?:the (?:author|writer)|.{0,30}contributors))|are (?:my|his|her|their|our) own)', 'not necessarily (?:(?:reflect|represent) .{0,30})?(?:those|views?|opinions?|position|policy)', '(?:is|are|intended|provided|solely|only) for (?:\\w+ ){0,3}(?:information(?:al)?|education(?:al)?|entertainment) purposes', '(?:information(?:al)?|education(?:al)?|entertainment|illustrati(?:ve|on)|reference) purposes only',
    'not (?:(?:constitute|intended|meant|be|to|as|construed|considered|taken|provide|offer|an?) ){0,5}(?:legal|medical|financial|investment|tax|professional)(?:,? \\w+){0,3} advice', 'substitute for (?:\\w+ ){1,3}advice', 'past performance (?:is|does)', 'no positions? in (?:any of )?the (?:stocks|securities|shares|companies) mentioned', 'has a disclosure policy', '^(?:all )?invest(?:ing|ments) (?:involves?|carr(?:y|ies)) risks?', '(?:we are|is) not (?:responsible|liable) for (?:the (?:\\w+ )?(?:accuracy|content)|any (?:loss|errors))', '^write to .{3,40} at \\S+ ?(?:@|at) ?\\w+', '^(?:discuss|comment on) (?:this (?:post|article) )?on (?:hacker news|reddit|lobste\\.?rs|mastodon)', '(?:accurate|correct|in stock) (?:as of|at) (?:the )?time of',
    'as a service to our readers', 'before making any \\w+ decisions?, .{0,20}consult', '^affiliate links?', '(?:are|is an|be|has|uses?|via|through|our|my) (?:\\w+ )?affiliate links?', '(?:we|our|i|my|participant in)\\b.{0,60} affiliate (?:partners?(?:hips)?|programs?)', 'our editorial (?:policy|guidelines|standards|independence)', '(?:is a|are|or) (?:registered trademarks? of|trademarks? of .{0,40}(?:inc|llc|ltd|corporation|owners))', 'forward-looking statements',
    '(?:declares?|reports?|(?:authors?|researchers|we|i) ha(?:ve|s)) no (?:\\w+ ){0,2}(?:conflicts? of interest|competing interests)', '(?:our|the) (?:terms of (?:use|service)) and privacy policy', 'protected by recaptcha',
    '^(?:\\S+ co-?|(?:other|additional) (?:study )?|co-?)authors (?:\\S+ ){0,5}(?:included?|are|were)',
    '^catch all the .{0,30}news', '^(?:catch|get|find|stay (?:updated|up.to.date|informed) (?:with|on)) (?:all )?the latest.{0,60} (?:news|updates|stories|headlines|scores)', '^(?:.{3,14}[,–—-] )?thank(?:s| you)(?: so much| again)? for (?:reading|listening|watching|joining|your (?:interest|support)|(?:stopping|dropping) by|visiting|being here)', '^for (?:media|press) [ei]nquiries',
    '^(?:so,? )?(?:are you )?ready (?:to|for (?:more|your)) .*(?=\\?$)', 'let(?<!(?:he|they|to|who) let) (?:us|me) know', '^(?:looking for|want|need|hungry for|craving) (?:even )?more .*(?=\\?$)', '^if you have any (?:\\w+ )?(?:questions|comments|feedback|suggestions).{0,80} (?:us|me|we|i|reach out|ask)', '(?:comments|feedback) (?:are|is) (?:always )?welcomed?', '^(?:so,? )?what (?:do you (?:guys )?think(?=\\?| of| about)|are your thoughts|about you)', "^what(?:'s| is) your take",
  ],
  pageNotes: [
    // Navigation
    `${NAVIGATION_START}(?:${[
      '(?:scroll (?:back )?(?:up|down|on)|(?:keep|continue) scrolling)(?: to (?:read|find out|learn|see (?:our|my|more|for)|the (?:\\w+ )?(?:recipe|tip|(?:bottom|end) of this))| for|(?=\\W*$))',
      '(?:skip|jump) (?:(?:ahead|down|straight|right) )?(?:to [^,]{1,60} )?(?:below|section)',
      '(?:click|tap)(?:ing)? (?:on )?(?:the|an?|any|each|their|these) (?:\\w+ ){0,2}(?:links?|titles?|names?|head(?:er|ing)s?|images?|photos?|pictures?) (?:below|above|will take you|for|to (?:enlarge|jump|read|learn))',
      '(?:use|follow|see) (?:the|our|my) (?:\\w+ )?(?:(?:links?|table of contents) (?:below|above)|sidebar (?:links|for))',
    ].join('|')})`,
    '^(?:click|tap) to zoom', '^you can now listen to .{1,40} articles', '^edit this page', '^(?:click|tap) the (?:link|button) below', '^(?:more|further) details can be found in', '^(?:watch|listen to) the full (?:video|episode|interview|podcast)s? (?:on|above|below|here|at)',
    // Production
    `^(?:.{3,20}: )?this (?:article|story|(?:blog )?post|entry|piece|interview|transcript|summary) (?:was|is|has been) (?:\\w+ly |first |last |also |being )?(?:(?:re)?published (?:in|on|by|at|with|from)|posted in|cross-?posted|(?:created|written|produced|generated|translated) (?:using|by ai|with (?:the )?(?:help|assistance|ai))|(?:sponsored|paid for|brought to you|reviewed|fact.checked) by|updated (?:at|on|with|to (?:include|add|reflect)))`,
    '^this .{1,30} is copyrighted', '^(?:(?:expanded|revised|updated|reviewed)(?: and)? ){1,2}(?:in |on )?(?:\\w+ (?:\\d+, )?)?\\d{4}(?=\\.?$)', '^(?:note: )?(?:(?:all |new )?comments (?:are|will be|cannot be) (?:closed|moderated|posted)|we are (?:\\w+ )?moderating)', '^our standards(?=: the)',
    // Consent
    '^this (?:content|embed|video) .{0,60}(?:privacy|cookie) (?:preferences|settings|choices)', '^we need your (?:consent|permission) to (?:load|show|display)',
    // Subscriptions
    '^thanks for reading [^,.]{3,40}(?=!$)', '^this post is public', '^join \\S+ for free to get', '^.{3,40} is a reader-supported publication', '^(?:enjoying|enjoyed|like|liked) (?:this (?:article|story|post)|what you.re reading)(?=\\?)', '^(?:did you find|was) this (?:article|page|post) (?:helpful|useful)', '^want to save this', '^pin (?:this|it)(?: \\w+)? for later', '^no spam(?=\\W*$)', "^enter your e-?mail .{0,30}(?:we|i)(?:'ll| will) send", '^get .{3,60} delivered (?:daily|weekly|every (?:weekday|morning))',
    // Commissions
    '^(?:(?:just |simply )?(?:use|mention|enter) (?:the|my|our)|(?:save|get) .{1,80} (?:using|with) (?:my|our)) (?:exclusive )?(?:discount|promo|coupon|referral) code', '^new customers get',
  ],
  profiles: [
    "is (?:an?|the|one of the|\\S+'s) (?:\\S+ ){0,6}(?:provider|leader|manufacturer|supplier|company|organi[sz]ation|non-?profit|charity|firm|agency|association)", 'headquartered in', 'employs (?:around|about|over|more than|approximately|some)',
  ],
  pointers: [
    inImperative([
      'check (?:\\w+ )?out', 'checkout (?:our|my)', 'check (?:the )?price', 'check (?:our|my|this)', 'read(?! on)', '(?<!you \\w{3,6} )see', '(?:see|view) (?:all|more|our|my|the full)', 'watch(?! out| for|$)', 'listen to(?! your)', 'browse', 'refer to', '(?:take|have) a (?:\\w+ )?(?:look|peek)', '(?:head|hop|pop|go) (?:on )?(?:over )?to (?:our|my|this)', '(?:visit|try) (?:our|my)',
      '(?:learn|find out|discover|hear) (?:more|all|how|why|what|about|everything)', 'find (?:more|all|our|my|the (?:full|complete))', '(?:explore|discover) (?:more|our|my)', "don't miss", 'dive (?:deeper )?into', 'catch up',
    ]),
    'for (?:even )?(?:more|further|additional)(?! than)(?: (?:info(?:rmation)?|details|on|about|tips|ideas|inspiration|insights?|news|updates|reading)|(?=[,.:]))', 'to (?:learn|read|find out|know) more', '(?:learn|read|find out) more',
    'you (?:may|might|will|would) also (?:like|enjoy|love|be interested)', "you'll also (?:like|love)", 'recommend (?:reading|checking out)', 'check out (?:our|my|this)(?!.{0,30} below)', 'can be found (?:in|on|at) (?:our|my|this)', "^(?:if [^,]{1,100}, )?(?:we|i)(?:'ve| have)(?: also)? (?:written|shared) (?:an? |about)\\w*", '^full .{1,40} review', '^more (?:on|about|from|info(?:rmation)?|details|[^:]{3,30}(?=:))', "here(?:'s| is) (?:our|my) (?:full|guide|review|post|article)",
    "(?:we|i)(?:'ve| have)(?: also)? (?:got |written |put together )?an? (?:whole|entire|full|separate|dedicated|detailed|complete) (?:\\w+ )?(?:post|article|guide|comparison|review|tutorial)",
    '^(?:we|i) (?:also )?(?:wrote|published|compiled|put together) (?:an?|another) (?:\\w+ ){0,2}(?:post|article|guide|blog|tutorial)', '^(?:we|i) cover .{3,120} in (?:this|our|my) (?:\\w+ )?(?:post|article|guide)', '(?:place to start|starting point) is (?:our|my|this)', "here(?:'s| is) (?:an?|the) (?:\\w+ )?link", '^(?:additional|further|full) (?:details|information)', '^(?:relevant |related |full |official )?(?:reviews?|articles?|links?|homepage|website|wikipedia)(?=:)',
  ],
  requests: [
    inImperative([
      'access (?:our|the full)', 'apply', 'book', 'browse', 'buy', 'call', 'claim', 'contact', 'create (?:an?|your) (?:free|account)', 'discover', 'download', 'e-?mail', 'enroll?', 'experience', 'explore', 'find (?:out|an?|your)', 'follow', 'give .{1,30} a (?:try|go|call|test drive)',
      'get (?:started|in touch|more|an?|your|our|my|the|access|instant)', 'get .{0,30}(?:updates|alerts|news)', 'grab', 'install (?:our|my)', 'join', 'learn (?:more|how)', 'let .{1,40} (?:help|handle|take care|guide|show)', 'order', 'partner with', 'pre-?order', 'reach out', 'register', 'request', 'reserve', 'rsvp', 'schedule',
      'see (?:how|what|why|if|for yourself|it in)', 'shop', 'sign.?up', 'start (?:an?|your|for|\\w+ing .{0,60}(?:today|now|free|with (?:this|our|my)))', 'stop by', 'tag', 'submit your', 'subscribe', 'place your order', '(?:talk|speak|chat|connect) (?:to|with)', 'take (?:our|the (?:first|next) step)', 'trust', '(?<!can also )try', 'unlock', 'upgrade', 'use (?:our|my|(?:the |promo |discount )?code)', 'visit',
    ]),
    ],
  pitches: [
    "we(?: also| proudly| can| will|'ll)? (?:offer|provide|deliver|speciali[sz]e|help|assist|serve|pride ourselves|guarantee|make it (?:easy|simple)|take pride|work (?:closely )?with you|handle|guide you|tailor|carry a)",
    "we(?:'re| are)(?: always)? (?:here (?:to|for)|(?:happy|ready|glad) to (?:help|assist|answer)|(?:committed|dedicated) to|passionate about|proud to (?:offer|serve)|experts)", "we(?:'ve| have) (?:helped|(?:got )?you covered|partnered with|spent .{1,20} helping)",
    "we(?:'d| would) (?:love|be (?:happy|glad|delighted)) to", 'we (?:want|look forward) to help(?:ing)?', 'let us help', "together, we(?:'ll| will| can)", 'with us today', '^(?:here )?at .{3,40}, (?:we (?:understand|believe|know|work with|take|focus|strive|pride)|our (?:goal|mission))', 'can help(?=[.!]$)', 'is here (?:to help|for (?:all )?(?:of )?your)', "that(?:'s| is) where .{2,30} comes? in",
    `our ${MODIFIERS}(?:${STAFF}|${SERVICE}),? (?:\\S+ ){0,5}(?:(?:can|will)(?! (?:win|lose|beat|play|score)\\b)|helps?|offers?|provides?|delivers?|ensures?|makes? it|gives? you|lets? you|allows? you|works? with|speciali[sz]es?|(?:is|are) (?:always )?(?:here|ready|happy|available|designed|dedicated|committed|standing by))`,
  ],
  benefits: [
    'helps', '(?:can|to|will) help', 'helped', 'offers', 'provides', 'delivers', 'speciali[sz]es', 'serves', 'supports(?! the )', 'simplif(?:y|ies)', 'streamlines?', 'automates?', 'empowers?', 'enables?', 'ensures?', 'connects', 'combines', 'makes? (?:it|this|that)', '(?:gives?|lets?|allows?) you', '^use', '(?:tools?|software|platforms?|solutions?|services?|apps?|providers?),? (?:like|such as)', 'years of experience', 'expertise', 'tailored', '^with .{3,40} you',
    '(?:is|are) (?:here|designed|built|committed|dedicated|your)', 'has (?:you covered|everything|the)', 'comes in', 'stands out', 'trusted', 'leading', 'powerful', 'all-in-one', 'seamless(?:ly)?', 'partner', 'look no further', '^(?:here )?at .{3,40} (?:we|our)',
  ],
  products: [
    `(?:our|my) ${MODIFIERS}(?:${PUBLICATION}|${SERVICE}|${STAFF})(?!.{0,20} below)`,
    `(?:this|these|other|another|related|previous|full|complete|in-depth|free) ${MODIFIERS}${PUBLICATION}`,
  ],
  incentives: [
    "today(?!')", 'now(?=[.!]?$| to | and | for )', '(?:for|your|our|my|risk).free', 'free(?=[.!]?$)', 'free (?:\\S+ ){0,2}(?:account|plan|version|download|copy|e-?book|\\w*book|guide|template|audit|assessment|evaluation|call|class)', '(?:a|free|live|your) demo', '(?:free|day) trial', 'test drive', 'consultation', '(?:a|your|free|exact|custom) (?:quote|estimate)', 'an appointment', 'no.obligation', '\\d+(?:%| \\w+)? off', '(?:promo|discount|coupon) code', 'in action', 'limited time',
  ],
  reader: ['you', 'your', 'yours(?:elf)?'],
  publisher: ['we', 'our', 'us'],
  continuations: [
    "it(?! is| was|'s| may| might| can be| seems| takes)", "it(?:'s| is) (?:free|packed|full|got|an?|the|\\w+ly \\w+ed)", 'its', "they(?:'ll| will| have| cover)", "(?:there|in it|inside|here),? (?:you|we|i)", "you(?:'ll| will) (?:also )?(?:get|find|learn|receive|love|be glad)", "you won't regret", "we(?:'ll| will) \\w+ you", '(?:be sure to |go |do )?check (?:it|them) out',
    `(?:this|that|the) (?:\\w+ )?${PUBLICATION}`, 'thank(?:s| you)(?! to)', 'or', 'otherwise, (?:read on|keep reading)', "(?:we|i)(?:'d| would) (?:love|be happy)", 'i promise',
  ],
  dependents: ['these', 'those', 'this', 'that', 'both', 'each', 'then', 'afterwards', 'but', 'however', 'aside from', 'in short', 'i', 'and', 'on top of', '(?:\\S+ ){1,2}also'],
  contrasts: ['but(?<=[,–—-] but) (?!you|if|for|to|please|feel|do|be|check|we have|i have)\\w+', '(?<=, )which is why', "and you(?:'ll| will) (?:find|see|notice)", 'first(?=\\.$)'],
  pageReferences: ['below(?! \\W?\\d| the| an?)', 'click\\w*', 'links?', 'newsletters?', 'subscri\\w+', 'download', 'this (?:web)?site', 'endorsement', 'scroll\\w*', 'skip', 'jump', 'coupon', 'discount', 'purposes', 'editorial', '(?:this|above) sponsored', 'contact'],
  exemptions: [
    '(?<!that |being )said', 'says', 'told', 'according to', 'understands that', 'for comment', 'police', 'sheriff', 'crime ?stoppers', '(?:help|hot|life|crisis )line', 'samaritans', 'suicide', '911', '988',
    'from the (?:downloads?|releases?) page', 'download (?:\\S+ ){1,2}v?\\d+\\.\\d+',
  ],
  headings: [
    '(?:choose|trust|contact|about|with|follow|support|join|visit|call|to) us', '(?:work|connect) with me', 'about me', 'who we are', 'we (?:can )?help', 'can help(?=$)', 'can (?:we|i) help', 'let (?:us|our)', "let's (?:talk|connect|work together)", "we're here", 'our (?:services|solutions)', 'why (?:you (?:can|should) )?trust', 'meet (?:the|our) (?:author|experts?|team)',
    '^(?:are you )?ready (?:to|for)', '^(?:\\w+: |are you |do you )?(?:need|want|looking (?:for|to)|interested in|curious (?:about|how)|tired of|not sure|have(?! you)|got|still have) .*(?=\\?)', 'get in touch', '^get involved', '(?:what you were|find what you.re) looking for', '^listen to (?:this|the) (?:episode|podcast)', 'stay (?:connected|in touch|updated|in the loop)', 'share your', 'join the (?:conversation|discussion|community)', 'over to you', 'subscribe', 'newsletter', 'free (?:trial|demo|consultation|quote)', 'shameless plug', '^(?:our |from our )?sponsors?',
  ],
  conclusions: ['conclusions?', 'final (?:thoughts?|words?)', 'summary', 'recap', '^in short', 'takeaways?', 'bottom line', 'verdict', 'wrap\\w*.up'],
  appendices: ['faqs?', 'frequently asked', 'common questions', 'people also ask'],
  biographies: [
    `(?:is|was|works as|serves as) (?:an?|the|\\S+'s) (?:\\S+ ){0,7}${PROFESSION}`, `is (?:\\S+ ){0,2}${PROFESSION}`, '(?:writes|reports|blogs) (?:about|on|for)', 'covers .{3,80} for',
    'has (?:been (?:writing|covering|reporting|blogging)|written (?:for|about)|covered)', 'joined .{3,40} (?:in \\d{4} as|as an? .{3,40} in \\d{4})', '(?:writing|work|bylines?) (?:has|have) (?:also )?(?:appeared|been (?:featured|published))',
  ],
};
