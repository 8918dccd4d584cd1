import type { Lexicon } from './lexicon';

const PUBLICATION =
  '\\S*(?:artikeln?|beitr[aä]g(?:en?)?|ratgeber|tests?|bericht(?:en?)?|übersicht|überblick|vergleich|liste|blog|ticker|podcasts?|folge|videos?|ausgabe|magazin|heft|dossier|seite|website|rezepte?|anleitung|guide|galerie|app|shop|angebote?|kurse?|team|e-paper)';
const THIS_STORY =
  '(?:diese[rsn]? (?:interview|inhalt|bericht|meldung|nachricht)|(?:diese|de)[rn] (?:artikel|text|beitrag))';
const NETWORK =
  '(?:twitter|x|facebook|instagram|linkedin|youtube|tiktok|pinterest|mastodon|telegram|whatsapp|google news)';
const PROFESSION =
  '\\S*(?:redakteur|journalist|autor|reporter|korrespondent|kolumnist|volontär|blogger|texter|herausgeber|gründer|professor)(?:in)?';

// prettier-ignore
export const GERMAN: Lexicon = {
  appeals: [
    // Contact
    '(?:kontaktieren|schreiben|besuchen|unterstützen|folgen|rufen|sprechen|senden|schicken) sie uns', '(?:^|dann |und |oder |bitte )(?:kontaktier|schreib|besuch|unterstütz|folg|schick)[et]? (?:uns|mir|mich)', 'nehmen sie .{0,30}kontakt(?<!(?:ihre[mr]|eine[mr]) \\S+ kontakt)(?! (?:mit|zu[mr]?) (?!uns|mir))',
    // Subscriptions
    '(?:unser|mein)\\w*(?: \\S+){0,2} \\S*(?:newsletters?|(?:whatsapp|telegram|youtube)-(?:kanal|channel))', 'newsletter .{0,40}(?:abonnieren|anmelden|bestellen)', '(?:abonnier|meld|bestell)(?:en sie|e|t) .{0,60}newsletter',
    '(?:jetzt|hier) (?:\\S+ ){0,3}(?:abonnieren|anmelden|registrieren|spenden|bestellen|testen|weiterlesen|herunterladen|sichern|unterstützen|mitglied werden)(?=[.!:]?$| und)', 'in (?:ihr|dein|euer) (?:e-mail-)?postfach',
    `folg(?:en sie|e|t) .{1,40} (?:auf|bei) ${NETWORK}`, '(?:bereits|schon) (?:\\S*abonnent(?:in)?|ein \\S*(?:abo|konto))(?=\\?)', 'um (?:diesen artikel )?weiter ?zu ?lesen', '(?:nichts|keine \\S+) mehr (?:zu )?verpassen',
    // Comments
    '(?:uns|mir|mich|schreibt?) .{0,80}in (?:die|den) kommentaren?', 'hinterlass\\w* .{0,30}kommentar', 'freuen? (?:uns|mich) (?:\\S+ ){0,2}(?:über|auf) (?:ihre?n?|deine?n?|eure?n?|euer|jede) \\S*(?:kommentare?|feedback|meinung|nachricht|anfrage|unterstützung|besuch|spende)',
    '(?:artikel|beitrag) teilen', `teil(?:en sie|e|t) ${THIS_STORY}`, `(?:ihnen|dir|euch) ${THIS_STORY} gefallen`, 'diskutier(?:en sie|e|t) mit(?=[.!:]| uns)', 'was (?:meint|denkt|haltet|sagt) ihr', 'wie (?:seht|findet) ihr',
    // Donations and commissions
    '(?:deiner?|eurer?|jeder?) spende', 'ihrer? spende(?=.* (?:uns|sie|wir))', '(?:uns|wir)\\w* .{0,60}ihrer? spende', 'unser spendenkonto', 'spendenkonto(?=:)', 'brauch(?:en|t) .{0,30}(?:deine|eure) (?:unterstützung|hilfe)', '(?:brauchen wir|wir brauchen) ihre unterstützung', 'unterstütz(?:en sie|e|t) (?:unsere|meine|unabhängigen)', '(?:affiliate|partner|provisions|werbe)-?links?', '(?:erhalten|bekommen) wir .{0,40}provision', 'wir (?:erhalten|bekommen) .{0,40}provision',
    'mit (?:dem|unserem|meinem) (?:gutschein|rabatt)-?code', 'im verlinkten (?:beitrag|artikel)', '(?:kannst du|könnt ihr|können sie) (?:unsere|meine) arbeit unterstützen',
    // Consent
    'externe[nr]? inhalte?', 'daten an drittplattformen', '(?:aktivieren|deaktivieren) sie .{0,20}(?:javascript|ad-?blocker|cookies)', 'unserer? datenschutz(?:erklärung|hinweisen?)', '(?:wir|(?:diese|unsere) \\S*s(?:ei|i)te) (?:verwende[nt]|nutz(?:en|t)) cookies',
  ],
  notices: [
    `${THIS_STORY} (?:ist|wurde|erschien|stammt|entstand) .{0,80}(?:zuerst|erstmals|ursprünglich|aktualisiert am|original|erschienen|veröffentlicht|erstellt|übersetzt|kooperation|zusammenarbeit|gesendet)`,
    '^das (?:gespräch|interview) führten?(?! (?:zu[mr]?|nicht|dazu|aber|jedoch|er|sie)\\b)', '^die fragen stellten?(?! (?:vor|die|sich|auch|er|sie)\\b)', '^(?:mit (?:material|informationen) (?:von|der|des)|aufgezeichnet von|übersetzung|übersetzt von|aus dem \\S+ischen von|mitarbeit(?=:)|redaktion(?=:))', '^über dieses thema berichtete?', '^dieses thema im programm',
    '(?:ihre|deine) (?:zustimmung|einwilligung) .{0,40}jederzeit widerrufen', `^${THIS_STORY} .{0,120}von \\S+ geprüft`, 'wir vermitteln .{0,30}(?:expert|interview|gesprächspartner)\\w*',
    'ohne gewähr', 'totalverlust des eingesetzten kapitals', '^(?:aktien|investments|investitionen|kapitalanlagen).{0,80} mit (?:einem )?risik(?:o|en) verbunden', 'bildmaterial .{0,80}zur verfügung gestellt', 'keine aufforderung zum kauf', 'ersetz(?:t|en) keine \\S* ?beratung', 'keine (?:anlage|rechts|steuer)(?:beratung|empfehlung)', 'ersetz(?:t|en) .{0,40}(?:arzt|arztbesuch|ärztliche\\w*)', 'übernehmen (?:wir )?keine (?:haftung|gewähr)', '(?:artikel|beitr[aä]ge?|texte?|inhalte?|bilder|fotos|material) .{0,60}urheberrechtlich geschützt', '^transparenzhinweis', '^original-content von', 'danke .{0,20}fürs lesen', '^dieser artikel gehört zum?',
  ],
  pageNotes: [
    `^${THIS_STORY} (?:ist|wurde|erschien|stammt) .{0,60}(?:zuerst|erstmals|ursprünglich|im original|mit (?:hilfe|unterstützung) (?:von|einer) ki)`, '^klick(?:en sie|e|t) (?:einfach )?auf (?:das|die|den|ein) \\S*(?:bild|bilder|foto|logo|link|grafik)',
    '^wir benötigen (?:ihre|deine) (?:zustimmung|einwilligung)', '^um (?:ihre|deine) (?:\\S+ )?(?:daten|privatsphäre) zu schützen, haben wir', '^sie können diesen inhalt sehen', '^mit diesem button',
  ],
  profiles: ['(?:ist|sind) (?:eine?r?s?|der|die|das) (?:\\S+ ){0,5}\\S*(?:anbieter|hersteller|unternehmen|marktführer|verband|verein|organisation|zusammenschluss|interessenvertretung)', 'mit (?:haupt)?sitz in', 'beschäftigt (?:rund|über|mehr als|etwa|weltweit)'],
  pointers: [
    'finde[nt] sich i[mn] (?:dem |diesem |unserem |meinem )?(?:artikel|beitrag)', '^(?:links?|homepage|web(?:site|seite)|internet|wikipedia\\S*)(?=:)',
    '(?:lesen|erfahren|finden|sehen|hören|entdecken|verfolgen) sie', '(?:liest|erfährst|findest|siehst) du', '(?:lest|erfahrt|findet|seht) ihr', '^(?:lies|lest|schaut?)', '(?:können sie|kannst du|könnt ihr) .{0,60}(?:nachlesen|lesen|ansehen|anhören|herunterladen)',
    "^(?:und )?hier (?:geht|gibt)(?: es|'?s)", "gibt(?: es|'?s) hier", '^(?:mehr|weitere|alle|nähere|ausführliche) (?:dazu|zum?|zur|über|infos?|informationen|details|news|nachrichten|tipps|artikel)', '^(?:auch|ebenfalls) (?:interessant|lesenswert|spannend)', '^passend (?:dazu|zum thema)', '^siehe', 'hier (?:entlang|der link)',
  ],
  requests: [
    '(?:abonnieren|bestellen|besuchen|buchen|entdecken|holen|informieren|kontaktieren|laden|melden|nutzen|profitieren|registrieren|sichern|starten|testen|vereinbaren|werden|fordern) sie',
    '^(?:abonniere|bestelle?|besuche?|buche|entdecke|hol|hole|lade?|melde?|nutze|registriere|sichere|starte|teste|werde|jetzt)',
  ],
  pitches: [
    'wir (?:bieten|helfen|beraten|unterstützen|begleiten|liefern) (?:ihnen|sie|dir|dich|euch)', '(?:bieten|helfen|beraten|unterstützen|begleiten|stehen) wir (?:ihnen|sie|dir|dich|euch)', 'wir (?:stehen ihnen|sind für (?:sie|dich|euch) da)',
    'unsere? (?:\\S+ )?(?:team|expert\\w+|berater\\w*) (?:\\S+ ){0,3}(?:hilft|helfen|berät|beraten|steht|stehen|unterstütz\\w+)',
  ],
  benefits: ['(?:bietet|hilft|unterstützt|begleitet|berät) (?:ihnen|sie|dir|dich|euch)', '(?:ihr|dein) (?:\\S+ )?partner', '^wir (?:bei|von)'],
  products: [`(?:unser|mein)\\w* (?:\\S+ ){0,2}${PUBLICATION}`, `(?:diese[mnrs]?|ausführliche[nrs]?|ganzen?|aktuellen) ${PUBLICATION}`],
  incentives: ['kostenlos\\w*', 'kostenfrei\\w*', 'gratis', 'unverbindlich\\w*', 'noch heute', '\\S*rabatt', 'gutschein\\w*', '\\S*abo'],
  // In lower case, the polite "Sie" cannot be told from "she" and "they", except after a plural verb.
  reader: ['\\w+en sie', 'ihnen', 'du', 'dich', 'dir', 'dein\\w*', 'euch', 'eure\\w*', 'euer'],
  publisher: ['wir', 'uns', 'unser\\w*'],
  continuations: ['dort', 'darin', 'oder', '(?:vielen |herzlichen )?danke?', 'für (?:sie|dich|euch)'],
  dependents: ['diese?s?', 'beide', 'dann', 'danach', 'aber', 'doch'],
  contrasts: ['(?<=, )(?:aber|doch)'],
  pageReferences: ['unten', 'klick\\w*', 'link', '\\S*newsletter', 'abo(?:nn\\w+)?', 'download', 'homepage', 'web(?:site|seite)', 'redaktion', 'kontakt', 'rückfragen'],
  exemptions: ['sagten?', 'sagt(?! ihr| uns)', 'erklärte', 'laut', 'polizei\\w*', 'zeugen', '\\w*seelsorge', 'notruf', 'suizid\\w*'],
  headings: ['(?:über|sie) uns', 'über mich', 'newsletter', 'in eigener sache', '(?:ihre|deine|eure) meinung', '^kontakt', '^unterstütze(?:n sie)?', '^jetzt .{0,40}(?:testen|sichern|anmelden|bestellen)', 'empfohlener (?:redaktioneller |externer )?inhalt'],
  conclusions: ['fazit', 'zusammenfassung'],
  appendices: ['faqs?', 'häufig(?:e| gestellte) fragen'],
  biographies: [`(?:ist|war|arbeitet) (?:\\S+ ){0,6}${PROFESSION}`, '(?:schreibt|berichtet|bloggt) (?:seit|für|über|als)', 'lebt und arbeitet', '(?:studierte|hat .{3,60} studiert)'],
};
