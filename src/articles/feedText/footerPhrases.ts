/** The stock phrases that publishing systems add to a feed, as sources of regular expressions. */

/** The label of a link to the rest of an excerpt. */
// prettier-ignore
export const READ_MORE_LABELS = [
  'continue reading', 'keep reading', 'read (?:more|on|the (?:full|whole|rest of (?:the|this)) \\w+)',
  'read full \\w+', 'read this \\w+ in full',
  'weiterlesen', 'mehr (?:lesen|erfahren)', 'lire la suite', '(?:seguir|sigue|continuar) leyendo',
  'leer más', 'continua a leggere', 'leggi (?:tutto|di più)', '(?:leia|ler|saiba) mais',
  'continue lendo', 'lees (?:meer|verder)',
];

/** The line that names the site where an item was published. */
// prettier-ignore
export const ATTRIBUTION_LINES = [
  'the (?:post|article) .+ (?:appeared first|first appeared) on .+', 'der beitrag .+ erschien zuerst auf .+',
  '(?:l.|cet )article .+ est apparu en premier sur .+', 'la entrada .+ (?:se publicó|aparece) primero en .+',
  'l.articolo .+ proviene da .+', 'o post .+ apareceu primeiro em .+', 'het bericht .+ verscheen eerst op .+',
];

/** What introduces links to other articles. */
// prettier-ignore
export const RELATED_LABELS = [
  'related(?: \\w+)?', '(?:relevant|similar) (?:articles|links|posts|stories)', 'read (?:more|also|next)',
  'also (?:read|see)', 'see also', 'previously', '(?:also|previously) on [^:]{1,30}(?=:)',
  'more (?:stories|on this|from [^:]{1,30})', 'you (?:may|might) also like', '(?:lesen sie|lies|siehe) auch',
  'mehr zum thema', 'ähnliche (?:artikel|beiträge)', '(?:[àa] )?(?:lire|voir) (?:aussi|également)',
  '(?:lea|lee|leia|veja) (?:también|também)', 'leggi anche', 'lees ook', '相关(?:阅读|文章)', '関連記事',
];
