import { READ_MORE_LABELS } from '../../articles/feedText/footerPhrases';

/**
 * The stock phrases of publishing systems, as sources of regular expressions. They serve stories
 * whose source has too few others for `learnSource`.
 */

/** A line that is only this. */
// prettier-ignore
export const LABELS = [
  ...READ_MORE_LABELS,
  'advertisement', 'ad', 'sponsored(?: content| links)?', '(?:story|article) continues(?: below| after).*',
  'advertisement ?[-–·.:|].*', 'anzeige', 'werbung', 'publicité', 'publicidade?', 'pubblicità', 'advertentie',
  'la suite (?:de (?:votre|l.)\\w* ?\\w* )?après (?:cette|la) (?:publicité|annonce)', 'continua (?:após a|depois da) publicidade', 'l.articolo continua (?:dopo|sotto).{0,20}', 'artikk?ele?n forts[äeæ]tter.{0,25}', 'dalsza część (?:artykułu|tekstu) pod.{0,25}', '(?:last )?(?:updated|published|posted|modified) (?:on )?\\w+\\.? \\w+,? \\d{4} by [^.]{3,40}',
  'reklama?', 'annonse?', 'реклама', '广告', '広告', '광고', '(?:\\d\\d?(?::\\d\\d){1,2}[ /]*){2,}', 'link zum \\w+-inhalt', 'fig(?:ure|\\.) ?\\d+',
  'share(?= )(?: this| on \\w+| via \\w+)?(?: article| post| story)?', 'like loading', 'pin it',
  'permalink', 'subscribe now', 'loading(?: posts| comments|(?: \\w+){1,5}(?=…|\\.{3}))?', '(?:image )?placeholder(?: image\\S*)?', 'image source', 'weitere videos', 'current issue', 'teilen(?: mit)?',
  'gefällt mir', 'drucken', 'partager', 'compartir', 'condividi', 'delen',
  'link\\W+comments', '(?:\\d+|no|view|show) comments?', 'leave a (?:comment|reply)', '(?:\\d+ |keine )?kommentare?',
  '\\d+[ -]min(?:ute)?s? read', '(?:(?:estimated )?read(?:ing)? time|lesezeit|lesedauer|temps de lecture)\\b.{0,20}',
  'back to top', '(?:skip|jump) (?:to|ahead|ad\\w*)(?: \\w+){0,2}', 'contents (?:hide|show)', 'hauptinhalt', '(?:skip past|after) newsletter promotion', '(?:image|media) (?:caption|source),.*', 'getting your .{3,20} player ready', 'for immediate release', 'teile mich', '(?:presse(?:mitteilung|information) )?(?:nr\\. )?\\d{1,3}/20\\d\\d', 'symbol(?:bild|foto)', 'author', 'recent posts',
  '(?:beta )?(?:escucha|ascolta|écouter) (?:la |el |l.)\\S+', 'artikel anhören', '\\d+ (?:bewertungen|ratings|reviews|votes|shares|views)',
  'thank you! your submission.*', 'oops! something went wrong.*', 'posted from \\w+\\..*', 'via .{1,30} https?:\\S+', 'click to tweet', '(?:image|photo|slide|bild|foto|page|seite) \\d+ (?:of|von|de|di|van) \\d+', '(?:now|save) \\d+% ?(?:off)?', 'by', 'autor', 'lesetipps?', '.{0,80}무단 ?전재.{0,40}', '사진=.{1,60}', '(?:编辑|设计|责编)丨.{1,20}', 'full .{1,40} review', 'where to buy', '(?:print|pin|save|rate) (?:this )?recipe', '\\d+ (?:minutes?|hours?|days?) ago',
  '(?:show|see|learn|view|load) (?:more|less)', '(?:click|tap|hover|scroll|swipe)\\b.{0,25} (?:to (?:enlarge|expand|zoom|scroll|continue(?= with| reading))|for more)(?: \\w+){0,2}',
  '(?:buy|shop) now', 'view deal', '[\\d.]+ from \\d+ votes?', 'embed(?=:)', 'read in browser', 'visit (?:web)?site', 'listen to (?:this|the) (?:article|story)',
  '(?:hosted|written|directed|produced|edited|graphics|(?:medically )?reviewed|fact.checked) by:? [^.]{3,50}$', 'executive producers?: .+',
  'submitted by\\s+/?u/.+', '(?:article|comments) url: .+', 'points: \\d+', 'comments: \\d+', '\\d+ points?, \\d+ comments?',
];

/** The label of a control. In a heading or a list, the same words can be the author's. */
// prettier-ignore
export const CONTROL_LABELS = [
  '(?:remove )?ads', 'share', 'tweet', 'subscribe', 'sign up', 'topics', 'embed', 'comments?', 'print', 'e-?mail', 'facebook', 'twitter', 'linkedin', 'pinterest', 'whatsapp', 'bookmark', 'saved?(?: for later)?', 'close', 'expand', '(?:text|font) size',
  'copy(?: link| code| to clipboard)?', '(?:link )?copied', '(?:gift|save|edit) this \\w+', 'was this (?:\\w+ )?helpful', 'comments are closed', 'scroll to continue', 'continue reading below', 'enter your e-?mail.{0,20}', 'thanks for your feedback',
  'accept and continue', '(?:manage )?cookie (?:settings|preferences)', '(?:externer|empfohlener \\w+) inhalt',
  '(?:(?:previous|next)(?: page| slide| post| article)?\\b(?!:)\\W{0,3}){1,2}', '\\d+ of \\d+', '(?:show|see|view) all(?: \\w+){0,2}', 'mehr anzeigen', '(?:bild|zum) vergrößern.{0,15}',
  '(?:show|hide|toggle|view|open|enlarge) (?:this |full )?(?:images?|caption|gallery|transcript|nutrition)(?: \\w+){0,2}', 'file photo', 'get the data', 'created with datawrapper',
  'get started(?: (?:now|today|for free|free))?', 'try (?:it )?(?:now|(?:for )?free)', '(?:get|request) (?:an? |your )?(?:free )?(?:quotes?|demo|estimate)', '(?:apply|book|call|download|enroll|join|order|register|donate) (?:now|today)', 'request info(?:rmation)?', '(?:log|sign) ?in', 'follow(?: us)?', 'submit', 'download(?: (?:as )?pdf)?', 'go to top', 'report (?:an error|a typo|this \\w+|ad)',
  '(?:jump|skip|go|back|return) to (?:the )?(?:recipe|video|list|review|content|top|table of contents|index|menu)', '(?:view|see|read|show) (?:full |more |all )?(?:details|specs|bio|profile)', 'mehr (?:details|erfahren|infos?|informationen)', 'teile (?:das|diesen \\w+)', '(?:zurück )?(?:nach oben|zur übersicht|zum seitenanfang)', '(?:weitere \\S+|mehr) laden', 'artikel (?:drucken|teilen|merken|speichern)', 'en savoir plus', 'imprimer', 'imprimir', 'ver m[áa]i?s', 'meer informatie',
  // Players
  'play(?: video)?', '(?:un)?mute', 'now playing', '(?:watch|listen) (?:now|on \\w+)', '(?:listen|duration|current time)\\W+\\d+:\\d\\d', '0:\\d\\d',
  // Recipes
  'cook mode.{0,40}', '(?:prevent|keep) (?:your )?screen .{1,20}', '(?:[\\d./]+x ?){3}', 'us customary\\W*metric', '(?:tried|made|did you (?:make|try)) this recipe',
  // Shops
  'add to (?:cart|basket|\\w+ list)', '(?:check|see|view) (?:\\w+ )?prices?(?: (?:at|on) \\w+)?', '(?:see|view|buy|also) (?:it )?(?:at|on) \\w+', 'today.s best .{0,40}deals', '(?:see|view|get) (?:the |this )?(?:deal|offer)s?', '(?<=[$£€])[\\d.,]+ (?:at|from) (?!the)[a-z][\\w.’\']+(?: \\w+)?', 'in den warenkorb', 'zum (?:angebot|shop|anbieter|preisvergleich)', 'inkl\\. mwst.{0,30}',
];

/** A line that starts with this and a colon, such as a credit or a pointer to another story. */
// prettier-ignore
export const LINE_PREFIXES = [
  'read (?:more|also|next)', 'also (?:read|see)', 'see (?:also|more)', 'more(?: from [^:]{1,30}| on this)?',
  'related(?: \\w+)?', '(?:recommended|suggested)(?: reading| reads?| articles?| for you)?', 'icymi', 'related \\w+ \\w+', 'pic', 'don.t miss', 'must read', 'watch(?: also)?', 'further reading',
  'you (?:may|might) also like', 'learn more', '(?:lesen sie|lies|siehe) auch', 'auch (?:interessant|lesen)', 'mehr (?:zum thema|dazu)',
  'lesetipp', '(?:[àa] )?(?:lire|voir) (?:aussi|également)', '(?:lea|lee|leia|veja) (?:también|também|mais)',
  '(?:también )?te (?:puede|podría) interesar', 'leggi anche', 'lees (?:ook|meer)', 'potrebbe interessarti(?: anche)?', 'sur le même (?:sujet|thème)', '(?:ver|vea|leer) (?:también|más)', 'saiba mais', 'puedes? leer', 'mira también', 'bekijk ook', 'zum thema', '(?:ebenfalls|auch) (?:spannend|lesenswert)',
  '(?:czytaj|zobacz|przeczytaj) (?:też|także|również|więcej)', 'читай(?:те)? (?:также|також|ещ[её])', 'смотрите также', 'по теме', 'läs (?:också|även|mer)', 'l[eæ]s (?:også|mer|mere)', 'lue (?:myös|lisää)', '(?:přečtěte si|čtěte) také', 'cite[șş]te [șş]i', 'διαβάστε επίσης', '[iİ]lgili haber(?:ler)?', 'baca juga', 'xem thêm', '(?:ये|यह) भी पढ़ें', 'اقرأ أيض[اً]+', '関連記事', '延伸[閱阅][讀读]', '相关阅读', '관련 ?기사',
  'фото', 'источник', 'джерело', 'zdjęci[ea]', 'źródło', 'fotoğraf', 'kaynak', 'källa', 'kilde', 'lähde', 'kuva', 'zdroj', 'forrás', 'sursa', 'πηγή', 'sumber', 'nguồn', 'imagen?m?', 'crédit(?:os?|s)?(?: photos?)?', 'beeld', '写真', '来源', '출처', '(?:checkout|coupon|promo|discount) code', 'latitude', 'longitude', 'doi', 'issn',
  '(?:featured|header|cover|lead|top) (?:photo|image|picture|illustration)(?: credits?| sources?)?', '(?:photo|image|picture|illustration)s? (?:credit|source)s?',
  'sources?', 'via', 'sendung', 'calories(?=.*kcal)', '(?:titel|beitrags|symbol)?(?:foto|bild)(?:s|er|quelle|nachweis)?', 'quellen?', 'fuente', 'fonte', 'bron',
  '(?:press|media) contacts?', 'pressekontakt', 'video(?= \\|)', 'alt', 'more information', '责任编辑', '(?:题图|头图|图片)来源', '기사입력',
  'tagged(?: with)?', 'filed under', 'posted in', 'schlagw(?:orte|örter)', 'kategorien?',
  '(?:last )?(?:updated|published|modified)(?: on)?(?=:.{0,32}$)(?=.*(?:\\d|ago|day))',
];

/** The start of a credit or a list of tags, but also of a sentence of the author's. */
// prettier-ignore
export const CREDIT_OPENINGS = [
  '(?:photo(?:graph)?|image|picture|illustration|foto)s?(?: by\\b| courtesy| via\\b|(?: credit)? ?[:|])', '(?:additional )?reporting by',
  '(?:credits?|grafik|tags?|categor(?:y|ies)|keywords|newsletter|resources?(?=.{0,80}$)) ?[:|]',
];

/** A sentence that starts with this. */
// prettier-ignore
export const SENTENCE_OPENINGS = [
  'continue reading (?:on|at)\\b', 'this slideshow requires', '(?:we apologi[sz]e, but |sorry, )?(?:this|the) (?:video|audio|player|(?:embedded )?content) (?:has failed to load|failed to load|could not be loaded|is(?: currently)?(?: unavailable|(?: not|n.t) available)(?: in your \\w+| any ?more)?\\W*$)', '(?:please )?enable javascript', 'to (?:view|watch|display) this (?:video|content)\\b.*(?:javascript|cookies)', 'this is a modal window', 'video player is loading', 'this audio is auto',
  'nutrition\\w* (?:information|values?|facts) (?:is|are) (?:auto|only|an estimate|estimate|approx)', 'percent daily values are', 'prices (?:are|were) (?:accurate|correct) a[st]', 'an dieser stelle finde\\w+ .{0,20}externe',
  '(?:your|this) browser (?:does not|doesn.t) support (?:the (?:video|audio)|html5|iframes|embedded|this|playing|video|audio)',
  '(?:copyright )?(?:[©ⓒ]|\\(c\\) \\d{4})', 'copyright \\d{4}', 'all rights reserved', 'alle rechte vorbehalten', 'this material may not be published',
  'buy now\\b(?!,? pay| or| and)', 'bookmark the permalink', '(?<=\\()(?:related|read more|see also): ',
  'this advertisement has not loaded', 'there was an error submitting your', '(?:success! )?now check your e-?mail to confirm', 'your e-?mail address will not be published', 'required fields are marked', '(?:no spam\\W+)?unsubscribe (?:at )?any ?time', 'you(?:.re| are) receiving this (?:e-?mail|newsletter) because', 'having trouble viewing this', 'view (?:it|this e-?mail) in (?:your|a) browser', '(?:note: )?content may be edited for style', 'materials provided by [^,]{3,80}(?<! (?:was|were|shows?|are|is) .*)$',
  'full .{1,40} review(?:…|\\.{3})$', 'also read\\b(?! the .*\\.$)', '(?:then|for more[^,]{0,20},) check out:$',
  '(?:click|tap) here\\b', '(?:sign up|subscribe)\\b.{0,60}\\b(?:newsletters?|inbox|(?:our|my|youtube|whatsapp|telegram) .{0,20}channel|channel(?= for more|\\W*$)|mailing list)',
  'follow (?:us|me|@?\\w+(?: \\w+)?) on (?:twitter|x|facebook|instagram|linkedin|google news)\\b',
  '(?:dieser|der) (?:artikel|text|beitrag) (?:ist|erschien|wurde) (?:zuerst|erstmals)',
  '(?:editor.s note: )?this (?:article|story|(?:blog )?post) (?:was )?(?:originally|first|also) (?:appeared|published)', 'this work is licensed under',
  '(?:read|see|check out|find|get|learn|listen|watch|download|view|subscribe|register|sign up)\\b[^,]{0,50}(?<! (?:of|from|to|does|did|doing|going on|happen(?:s|ed|ing)|wrong|mean)|get (?:in|out|up|over|back|down)) here\\W*$',
  'by (?:submitting|clicking \\W?(?:sign up|subscribe|submit)|signing up|subscribing)\\b.{0,60}\\b(?:agree|consent)', 'join [\\d,]+\\+? (?:\\w+ )?(?:subscribers|readers)',
  'as an amazon associate', '(?:disclosure: )?this (?:article|post|page) (?:may )?contains? affiliate', 'view this post on instagram', 'a post shared by',
];

/** A paragraph that has this is an affiliate notice or a biography. */
export const NOTICE_PATTERN =
  /^\W?(?:affiliate (?:disclaimer|disclosure)|about the authors?)\W?:|contains? (?:affiliate|commissionable) links|at no (?:extra|additional) (?:cost|charge) to you/i;

export const AFFILIATE_DISCLOSURE_PATTERN =
  /commission(?<=(?:\b(?:[Ww]e|I) (?:may|might|will|can) (?:earn|receive|get)|earns? (?:us|me)) (?:an? )?(?:small |affiliate )*commission)/;

/** The heading of a section that a listener cannot use. */
// prettier-ignore
export const SECTION_HEADINGS = [
  '(?:table of )?contents', '.{3,40}: table of contents', 'in this (?:article|guide|post)', 'on this page', '(?:key |selected |(?:notes|(?:re)?sources|links) (?:and|&) )?references', '(?:references|sources) (?:and|&) (?:\\w+ )?(?:reading|notes|(?:re)?sources|links|citations|methodology)', '\\d\\d?\\.? (?:references|bibliography|literatur)', 'links? zu[mr] (?:thema|sendung|folge|artikel)', 'nutrition facts', '(?:special )?thanks to .{0,30}(?:supporters|patrons)', 'disclaimers?', 'disclosures?', 'acknowledge?ments', 'sources', 'bibliography', 'works cited', 'footnotes',
  '(?:further|suggested|recommended|additional|more|trending|popular) (?:reading|articles|stories|posts|videos)', 'downloads', '(?:further|additional|more|other|helpful|useful) (?:resources|links)', '(?:article )?sources?', 'citations', 'end ?notes', 'jump to(?: a)?(?: section)?', '(?:jump|skip) ahead', 'newsletter:.{0,40}', 'quick (?:links|navigation)', 'most (?:read|viewed)', 'trending now', 'recommended for you', 'keep reading', 'more (?:from|on) .{2,30}(?=:)', 'for more information', 'see also', 'external links', 'related(?: (?:articles|posts|stories|content|reading|links|resources)\\b.{0,30})?',
  'read (?:more|next)', 'you (?:may|might) also like', 'about the authors?', '(?:press|media) contacts?', 'pressekontakt',
  'inhaltsverzeichnis', '(?:unsere |verwendete )?quellen', 'literatur(?:verzeichnis)?', 'einzelnachweise', 'fußnoten', 'weblinks', 'siehe auch', 'mehr zum thema',
  'weiterführende links', 'weitere (?:informationen|artikel|beiträge|themen)', '(?:das|diese \\S+) könnten? (?:sie|dich|euch) (?:auch )?interessieren', 'mehr (?:themen|news|artikel|nachrichten)\\b.{0,30}', 'ähnliche (?:artikel|beiträge)', 'sommaire', 'références', 'referencias', 'bibliografia', 'bronnen',
];

/** The heading of a closing section whose paragraphs are not the story's, however long they are. */
// prettier-ignore
export const NOTE_HEADINGS = [
  '(?:about|meet) (?:the|our) (?:authors?|writers?|contributors?|experts?|company|sponsor)', 'about (?:us|me)', 'who we are', 'for more information', '(?:additional|further) resources', 'show notes', 'data availability(?: statement)?', 'publisher.s note', 'terms (?:and|&) conditions apply', '(?:adresse|kontakt) für (?:rückfragen|\\w*anfragen)', 'rückfragen(?: (?:und|&) kontakt)?', 'wissenschaftliche ansprechpartner\\S*', 'originalpublikation', 'works consulted', 'call for comments', 'author(?:.s)? bio(?:graphy)?', 'written by', 'why (?:you (?:should|can) |should you )?trust (?!your|matters|is |in |and )[^?]{2,30}',
  '(?:\\w+ )?disclaimers?', '(?:(?:affiliate|advertiser|author|important) )?disclosures?', 'acknowledge?ments?', 'funding (?:statement|information)', 'conflicts? of interests? (?:statement|disclosures?)', 'competing interests', 'author contributions', 'permissions? for use',
  '(?:cautionary .{1,30})?forward.looking statements?', '(?:press|media|investor) (?:contacts?|[ei]nquiries|relations)', 'contacts?(?: us| information| details)?', 'notes? (?:to|for) editors',
  'über (?:uns|mich|(?:den|die) autor(?:in|en)?)', 'zu[mr] autor(?:in)?', '(?:presse)?kontakt', 'ansprechpartner(?:in)?', 'in eigener sache', 'haftungsausschluss', 'risikohinweis', '(?:\\w+ )?credits(?: \\w+)?(?=:)',
  'à propos de l.aut(?:eure?|rice)', '(?:sobre|acerca) (?:de |del )?(?:el |la |o |a )?autora?', '(?:sull|l).aut(?:ore|rice)', 'over de auteur',
];

/** The heading of a box, anywhere in a story, in which the publisher or a sponsor praises itself. */
// prettier-ignore
export const BOX_HEADINGS = [
  'why (?:you (?:should|can) |should you )?trust (?!your|matters|is |in |and )[^?]{2,30}', 'our (?:track record|promise|editorial (?:process|policy|standards|independence))', 'how we make money', '(?:advertiser|affiliate|editorial) disclosure',
  'what our (?:users|customers|clients|students|members) (?:are saying|say)(?: about us)?',
  '.{0,70}[([](?:sponsor(?:ed)?|anzeige|werbung)', '(?:sponsored|anzeige): .{1,60}', '(?:an? (?:\\w+ )?(?:word|message) )?from (?:our|today.s|this week.s) (?:sponsors?|partners?)', '(?:today|this week).s sponsor', '(?:sponsored|presented|brought to you) by .{2,40}',
];

/** The first word of a link that is a button, as opposed to the name of what the text describes. */
// prettier-ignore
export const CALLS_TO_ACTION = [
  'book', 'browse', 'buy', 'check', 'click', 'contact', 'discover', 'donate', 'download', 'explore', 'find', 'follow', 'get', 'go to',
  'join', 'learn', 'listen', 'order', 'read', 'register', 'request', 'see', 'send', 'shop', 'sign', 'start', 'subscribe', 'try',
  'via', 'view', 'visit', 'watch', 'hier', 'jetzt', 'mehr', 'zu[mr]', 'découvr\\w+', 'voir', 'descubre', 'ver', 'scopri',
];
