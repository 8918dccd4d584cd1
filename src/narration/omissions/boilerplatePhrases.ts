import { READ_MORE_LABELS } from '../../articles/feedText/footerPhrases';

/**
 * The stock phrases of publishing systems, as sources of regular expressions. They serve stories
 * whose source has too few others for `learnSource`.
 */

/** A line that is only this. */
// prettier-ignore
export const LABELS = [
  ...READ_MORE_LABELS,
  // Advertisements
  'advertisement(?: ?[-–·|].*)?', 'sponsored(?: content| links)?', '(?:story|article) continues(?: below| after).*', 'anzeige', 'werbung', 'publicité', 'publicidade?', 'pubblicità', 'advertentie', 'reklama?', 'annonse?', 'реклама', '广告', '広告', '광고',
  'la suite .{0,20}après (?:cette|la) (?:publicité|annonce)', 'continua (?:após a|depois da) publicidade', 'l.articolo continua (?:dopo|sotto).{0,20}', 'artikk?ele?n forts[äeæ]tter.{0,25}', 'dalsza część (?:artykułu|tekstu) pod.{0,25}',
  // Sharing and counters
  'share (?:this|on \\w+|via \\w+)(?: article| post| story)?', 'click to tweet', 'teilen mit', 'gefällt mir(?=:)', 'link\\W+comments', '(?:\\d+|no|view|show) comments', '1 comment', 'leave a (?:comment|reply)', '(?:\\d+|keine) kommentare?', '\\d+ (?:bewertungen|ratings|shares|views)', '[\\d.]+ from \\d+ votes?',
  // Aggregators
  'submitted by\\s+/?u/.+', '(?:article|comments) url: .+', 'points: \\d+', 'comments: \\d+', '\\d+ points?, \\d+ comments?', 'via .{1,30} https?:\\S+',
  // Metadata
  '\\d+[ -]min(?:ute)?s? read', '(?:(?:estimated )?read(?:ing)? time|lesezeit|lesedauer|temps de lecture)\\W+(?:ca\\. )?\\d.{0,15}', '(?:last )?(?:updated|published|modified)(?: on)?: .{0,20}\\d{4}.{0,12}', 'for immediate release', 'fig(?:ure|\\.) ?\\d+', '(?:image|media) (?:caption|source),.*', 'symbol(?:bild|foto)',
  '(?:hosted|produced|(?:medically )?reviewed|fact.checked) by:? [^.]{3,50}$', '.{0,80}무단 ?전재.{0,40}', '사진=.{1,60}',
  // Navigation
  'back to top', 'skip (?:to (?:main )?content|advertisement)', '(?:skip past|after) newsletter promotion', '(?:image|photo|slide|bild|foto|page|seite) \\d+ (?:of|von|de|di|van) \\d+', '(?:show|see|view|load) (?:more|less)', 'loading(?: \\w+){0,5}(?=…|\\.{3})', 'weitere videos', 'link zum \\w+-inhalt',
  '(?:click|tap|hover|scroll|swipe)\\b.{0,25} to (?:enlarge|expand|zoom)(?: \\w+){0,2}$', 'listen to (?:this|the) (?:article|story)', 'artikel anhören', '(?:print|pin|save|rate) (?:this )?recipe', '(?:buy|shop|subscribe) now', 'view deal', 'full [^:]{1,40} review', 'read in browser', 'visit (?:web)?site',
  // Forms and players
  'thank you! your submission.*', 'oops! something went wrong.*', 'getting your .{3,20} player ready',
];

/** The label of a control. In a heading or a list, the same words can be the author's. */
// prettier-ignore
export const CONTROL_LABELS = [
  // A short line that ends with an arrow is a link or a breadcrumb, even without its address.
  '[^«‹<»›]{3,80} (?:>{1,2}|[»›→➔➜])$',
  'ads?', 'share', 'tweet', 'facebook', 'twitter', 'linkedin', 'pinterest', 'whatsapp', 'pin it', 'subscribe', 'sign up', '(?:log|sign) ?in', 'follow(?: us)?', 'embed', 'comments?', 'permalink', 'author', 'print', 'bookmark', 'save(?: for later)?', 'close', 'expand', 'copy(?: link| code| to clipboard)?', '(?:link )?copied', 'learn more',
  '(?:gift|save|edit|report) this \\w+', 'comments are closed', 'scroll to continue.{0,15}', 'continue reading below', 'accept and continue', '(?:manage )?cookie (?:settings|preferences)', 'download(?: (?:as )?pdf)?',
  '(?:(?:previous|next)(?: page| slide| post| article)?\\W{0,3}){1,2}', '(?:jump|skip|go|back) (?:ahead|to (?:the )?(?:recipe|video|top|table of contents))', '(?:show|hide|toggle|view|open|enlarge) (?:this |full )?(?:images?|caption|gallery|transcript|bio|all)(?: \\w+){0,2}',
  'get started(?: (?:now|today|for free))?', 'try (?:it )?(?:now|for free)', '(?:get|request) a (?:free )?(?:quote|demo)', '(?:apply|book|download|join|order|register|donate) now',
  'play video', '0:\\d\\d', '(?:un)?mute', '(?:watch|listen) now', 'cook mode.{0,40}', '(?:[\\d./]{1,4}x ?){3}', 'add to (?:cart|basket)', '(?:check|view) prices?(?: (?:at|on) \\w+)?', '(?:view|buy) (?:at|on) \\w+', '(?<=[$£€])[\\d.,]+ at (?!the)[a-z]\\S+(?: \\w+)?',
  'teilen', 'drucken', 'kommentare', 'mehr (?:anzeigen|details|laden)', '(?:externer|empfohlener \\w+) inhalt', '(?:zurück )?(?:nach oben|zur übersicht|zum inhaltsverzeichnis)', 'artikel (?:drucken|teilen|merken)', 'in den warenkorb', 'zum (?:angebot|shop)', 'partager', 'imprimer', 'en savoir plus', 'compartir', 'imprimir', 'condividi', 'delen',
];

/** A line that starts with this and a colon points to another story, or is a credit. */
// prettier-ignore
export const LINE_PREFIXES = [
  'read (?:more|also|next)', 'also (?:read|see)', 'see (?:also|more)', 'related (?:articles?|stor(?:y|ies)|posts?|reading|content|video)', '(?:recommended|suggested|further) (?:reading|reads?|articles?)', 'must read', 'you (?:may|might) also like', 'learn more',
  '(?:lesen sie|lies|siehe) auch', 'auch (?:interessant|lesen|lesenswert)', 'mehr (?:zum thema|dazu)', 'lesetipp', '(?:[àa] )?(?:lire|voir) (?:aussi|également)', 'sur le même (?:sujet|thème)',
  '(?:lea|lee|leer|leia|ver|vea|veja|mira) (?:también|também|más|mais)', '(?:también )?te (?:puede|podría) interesar', 'saiba mais', 'leggi anche', 'potrebbe interessarti(?: anche)?', '(?:lees|bekijk) (?:ook|meer)',
  '(?:czytaj|zobacz|przeczytaj) (?:też|także|również|więcej)', '(?:читай(?:те)?|смотрите) (?:также|також)', 'läs (?:också|även|mer)', 'l[eæ]s (?:også|mere?)', 'lue (?:myös|lisää)', '(?:přečtěte si|čtěte) také', 'cite[șş]te [șş]i', 'διαβάστε επίσης', '[iİ]lgili haber(?:ler)?', 'baca juga', 'xem thêm', '(?:ये|यह) भी पढ़ें', 'اقرأ أيض[اً]+', '関連記事', '延伸[閱阅][讀读]', '相关阅读', '관련 ?기사',
  '(?:featured|header|cover) (?:photo|image)(?: credits?)?', '(?:photo|image|picture)s? (?:credit|source)s?', '(?:titel|beitrags|symbol)(?:foto|bild)', 'bild(?:quelle|nachweis)', 'crédits? photos?', '责任编辑', '(?:题图|头图|图片)来源', '기사입력',
  '(?:press|media) contacts?', 'pressekontakt', 'doi', 'tagged(?: with)?', 'filed under', 'posted in', 'schlagw(?:orte|örter)',
];

/** The start of a credit, a pointer or a list of tags, but also of a sentence of the author's. */
// prettier-ignore
export const CREDIT_OPENINGS = [
  '(?:photo(?:graph)?|image|picture|illustration)s? (?:by|courtesy|via)\\b', '(?:additional )?reporting by',
  '(?:photo(?:graph)?|image|picture|pic|illustration|credit|source|tag|categorie|keyword)s? ?[:|]', '(?:via|related|more|watch|don.t miss|icymi) ?[:|]',
  '(?:fotos?|bild(?:er)?|quellen?|kategorien?|fuente|fonte|imagen?m?|crédit|bron|beeld|фото|источник|джерело|zdjęci[ea]|źródło|fotoğraf|kaynak|källa|kilde|lähde|kuva|zdroj|forrás|sursa|πηγή|sumber|nguồn|写真|来源|출처) ?[:：|]',
];

/** A sentence that starts with this. */
// prettier-ignore
export const SENTENCE_OPENINGS = [
  // Players
  'this slideshow requires', '(?:we apologi[sz]e, but |sorry, )this video (?:has failed|is not|isn.t)', 'please enable javascript', 'to (?:view|watch|display) this (?:video|content)\\b.*(?:javascript|cookies)', 'video player is loading', 'your browser (?:does not|doesn.t) support (?:the |html5 )?(?:video|audio|iframes)', 'an dieser stelle finde\\w+ .{0,20}externe', 'this advertisement has not loaded',
  // Forms and newsletters
  'there was an error submitting your', 'your e-?mail address will not be published', 'required fields are marked', '(?:no spam\\W+)?unsubscribe (?:at )?any ?time', 'you(?:.re| are) receiving this (?:e-?mail|newsletter) because', 'view (?:it|this e-?mail) in (?:your|a) browser\\W?$', 'by (?:submitting|signing up|subscribing)\\b.{0,60}\\byou (?:agree|consent)',
  // Small print
  '(?:copyright )?(?:[©ⓒ]|\\(c\\) \\d{4})', 'copyright \\d{4}', 'all rights reserved', 'alle rechte vorbehalten', 'this material may not be published', 'this work is licensed under', 'nutrition\\w* (?:information|values?) (?:is|are) (?:auto|only|an estimate|approx)', 'as an amazon associate', '(?:if|when) you (?:buy|purchase|click|make a purchase)\\b.{0,100}\\b(?:we|i) (?:may |might |will )?(?:earn|receive|get) .{0,20}(?:commission|compensation)', '(?:disclosure: )?this (?:article|post|page) (?:may )?contains? affiliate',
  // Origin and links
  '(?:editor.s note: )?this (?:article|story|(?:blog )?post) (?:was )?(?:originally|first|also) (?:appeared|published)', 'dieser (?:artikel|text|beitrag) (?:ist|erschien|wurde) (?:zuerst|erstmals)', 'continue reading (?:on|at)\\b', '(?<=\\()(?:related|read more|see also): ', 'bookmark the permalink', 'view this post on instagram', 'a post shared by',
];

/** A paragraph that starts with this is an affiliate notice or a biography. */
export const NOTICE_PATTERN =
  /^\W?(?:affiliate (?:disclaimer|disclosure)|about the authors?)\W?:|^[^.]{0,60}contains? affiliate links/i;

/** The heading of a section that a listener cannot use. */
// prettier-ignore
export const SECTION_HEADINGS = [
  // Contents
  '(?:table of )?contents', 'in this (?:article|guide|post)', 'on this page', 'jump to(?: a)?(?: section)?', '(?:jump|skip) ahead', 'quick (?:links|navigation)', 'inhaltsverzeichnis', 'sommaire',
  // References
  '(?:\\d\\d?\\.? |(?:notes|(?:re)?sources|links) (?:and|&) )?references(?: (?:and|&) (?:\\w+ )?(?:reading|notes|(?:re)?sources|links))?', '(?:article )?sources?', 'citations', 'bibliography', 'works cited', '(?:foot|end)notes', 'acknowledge?ments', 'downloads',
  '(?:unsere |verwendete )?quellen', 'literatur(?:verzeichnis)?', 'einzelnachweise', 'fußnoten', 'références', 'referencias', 'bibliografia', 'bronnen',
  // Other pages
  '(?:further|suggested|additional|more|trending|popular|recent) (?:reading|articles|stories|posts|videos)', '(?:further|additional|more|external|useful) (?:resources|links)', 'related(?: (?:articles|posts|stories|content|reading|links|resources))?', 'most (?:read|viewed)', 'recommended for you', 'see also', 'read (?:more|next)', 'you (?:may|might) also like',
  'weblinks', 'siehe auch', 'mehr zum thema', 'weiterführende links', 'links? zu[mr] (?:thema|sendung|folge|artikel)', '(?:weitere|ähnliche) (?:informationen|artikel|beiträge|themen)', '(?:das|diese \\S+) könnten? (?:sie|dich|euch) (?:auch )?interessieren',
];

/** The heading of a closing section whose paragraphs are not the story's, however long they are. */
// prettier-ignore
export const NOTE_HEADINGS = [
  // Authors and publishers
  '(?:about|meet) (?:the|our) (?:authors?|writers?|contributors?|experts?|company|sponsor)', 'about (?:us|me)', 'author(?:.s)? bio(?:graphy)?', 'why (?:you (?:should|can) )?trust (?:us|me)', 'über (?:uns|mich|(?:den|die) autor(?:in|en)?)', 'zu[mr] autor(?:in)?', 'à propos de l.aut(?:eure?|rice)', '(?:sobre|acerca) (?:de |del )?(?:el |la |o |a )?autora?', 'sull.aut(?:ore|rice)', 'over de auteur',
  // Contacts
  '(?:press|media|investor) (?:contacts?|[ei]nquiries)', 'contact us', 'contacts?(?=:)', 'notes? (?:to|for) editors', 'pressekontakt', 'kontakt(?=:)', '(?:\\w+ für )?rückfragen(?: (?:und|&) kontakt)?', 'wissenschaftliche ansprechpartner\\S*', 'originalpublikation',
  // Small print
  '(?:legal |medical )?disclaimer', '(?:affiliate|advertiser) disclosures?', 'acknowledge?ments', '(?:funding|data availability|conflicts? of interest) statement', 'author contributions', 'works consulted', '(?:cautionary .{1,30})?forward.looking statements?', 'haftungsausschluss', 'risikohinweis',
];

/** The heading of a box, anywhere in a story, in which the publisher or a sponsor praises itself. */
// prettier-ignore
export const BOX_HEADINGS = [
  'why (?:you can trust [^?]{2,30}|(?:you should )?trust (?:us|me))', 'our editorial (?:process|policy|standards)', '(?:advertiser|affiliate|editorial) disclosure', 'what our (?:users|customers|clients) (?:are saying|say)',
  '.{0,70}[([](?:sponsor(?:ed)?|anzeige|werbung)', '(?:sponsored|anzeige): .{1,60}', '(?:an? (?:\\w+ )?(?:word|message) )?from (?:our|today.s|this week.s) sponsors?', '(?:today|this week).s sponsor', '(?:sponsored|brought to you) by .{2,40}',
];

/** The first word of a link that is a button, as opposed to the name of what the text describes. */
// prettier-ignore
export const CALLS_TO_ACTION = [
  'book', 'browse', 'buy', 'check', 'click', 'contact', 'discover', 'donate', 'download', 'explore', 'find', 'follow', 'get', 'go to',
  'join', 'learn', 'listen', 'order', 'read', 'register', 'request', 'see', 'send', 'shop', 'sign', 'start', 'subscribe', 'try',
  'via', 'view', 'visit', 'watch', 'hier', 'jetzt', 'mehr', 'zu[mr]', 'découvr\\w+', 'voir', 'descubre', 'ver', 'scopri',
];
