/** What a sentence can call the content that it refers to. */
export const REFERENT_KINDS = ['image', 'chart', 'table', 'video', 'audio', 'code'] as const;

export type ReferentKind = (typeof REFERENT_KINDS)[number];

/** Each value is the source of a pattern for whole words in lower case. */
export interface ReferenceWords extends Record<ReferentKind, string> {
  /** What may follow a noun, in a language whose compounds have spaces: "video game". */
  followers?: string;
  /** Before a noun, these make it a part of the page: "this chart". */
  determiners: string;
  /** Before or after a noun: "the chart above". */
  above: string;
  below: string;
  /** These point at what follows, with no noun. */
  pointers: string;
  /** These comment on what precedes, with no noun. */
  comments: string;
  /** These are as often about the prose that follows. */
  announcements: string;
  /** These start a sentence that only sends the reader to its object. */
  directives: string;
}

/** Matches English `nouns` with other meanings only as in "the plot below" and "Figure 2". */
function requirePageContext(nouns: string): string {
  return `(?<=following |above |below )(?:${nouns})s?|(?:${nouns})s?(?= s?\\d| above| below| shows| compares)`;
}

// prettier-ignore
export const REFERENCE_WORDS: Record<string, ReferenceWords> = {
  en: {
    image: `(?:image|(?<!big |bigger |full |whole )picture|pic|photo|photograph|screenshot|(?<=this |these |a )shot|close-up|drawing|mock-?up|gif|meme|cartoon|comic|(?<!road )map|slideshow|gallery|collage|diagram|schematic|flowchart)s?|${requirePageContext('figure|illustration|sketch|snapshot|painting|rendering|animation|slide|exhibit')}`,
    chart: `(?:chart|graph|graphic|infographic|histogram|visuali[sz]ation)s?|${requirePageContext('plot')}`,
    table: `matrix|spreadsheet|tables?(?=:?$| of | with | that | \\w+(?:ing|es|sts) )|${requirePageContext('table')}`,
    video: '(?:video|clip|trailer|screencast|livestream|player(?= above| below)|vlog)s?',
    audio: 'recordings?|playlists?',
    code: `snippets?|${requirePageContext('code|listing')}`,
    followers: 's\\d+|above|below|here|about|and|as|at|by|for|from|in|of|on|or|that|to|where|which|with|i|we|you|is|are|was|were|has|have|can|should|will|also|\\w{3,}ed|taken|(?:show|compar|demonstrat|depict|explain|giv|highlight|illustrat|list|look|outlin|provid|showcas|summari[sz])(?:e?s?|n|ing)|breaks',
    determiners: "this|these|following|accompanying|attached|today's|watch (?:my|our|the)|here(?:'s| is| are)(?: an?| the| my| our| some| another)?",
    above: 'above|previous|preceding',
    below: 'below',
    pointers: "like so\\W*$|(?:looks?|see) (?:\\w+ ){0,3}like (?:this|the following)|as follows|^(?:take|have) a look|check (?:it|this) out|see for yourself|(?:see|seen|shown|pictured|illustrated|provided|examples?|look at [a-z ]{1,30}) below|^here(?:'s| is) (?:an?|the|my|our|what|how) .{0,40}(?:look(?:s|ed)?|example|result|data|timeline|view|final|finished)",
    comments: '(?:see|seen|shown|pictured|illustrated|examples?|at the|in the) above|as (?:you|we) can see|^(?:here,? )?(?:you|we) can see (?:that|how|the)|^notice (?:how|that|the)|^note how|^pictured|^(?:top|bottom) (?:left|right)|^from left|in the foreground|[xy]-axis|^the (?:red|blue|green|orange|yellow|purple|gr[ae]y|dotted|dashed|shaded) (?:line|bar|dot|area|arrow|box|curve)s? (?:is|are|shows?|marks?|represents?|indicates?)',
    announcements: '^here|below(?! (?:\\W?\\d|(?:the|an?|its|their|y?our) ))|the following|(?:take|have) a look',
    directives: "here(?:'s| is| are)|(?:below|above) (?:is|are)|(?:you can )?(?:also )?(?:watch|see|view|check out|listen to|browse|(?:click|flip|scroll|swipe) through|(?:take|have) a look at|refer to)",
  },
  de: {
    image: 'bild(?:er|ern)?|fotos?|screenshots?|aufnahmen?|zeichnung|skizze|karte|(?:bilder|foto)?galerie|impressionen',
    chart: '(?:info)?grafik(?:en)?|diagramme?|schaubild|abbildung(?:en)?|abb',
    table: 'tab|tabellen?|übersicht',
    video: 'videos?|clips?|trailer',
    audio: 'mitschnitt|hörprobe|playlists?',
    code: 'code|listing|skript',
    determiners: '(?:diese|(?:nach)?folgende|nächste|nachstehende|untenstehende)[mnrs]?|hier (?:ist |sind )?(?:eine?|das|die|der|ein paar)',
    above: 'oben|obige[mnrs]?',
    below: 'unten',
    pointers: 'so aus\\W*$|^so s(?:ieht|ah|ehen) .{1,60} aus\\W*$|wie folgt|folgendermaßen|seht selbst|sehen sie selbst|unten (?:zu sehen|abgebildet)',
    comments: 'oben (?:zu sehen|abgebildet|im bild)|wie man (?:hier )?(?:sieht|sehen kann)|wie (?:ihr seht|sie sehen|du siehst)|^hier (?:sieht man|seht ihr|sehen sie)|^(?:im|auf dem) (?:bild|foto)',
    announcements: '^hier|folgende[mnrs]?',
    directives: 'hier(?= (?:ist|sind|eine?|das|die|der|sehen|seht|geht|gibt) )|(?:sehen|schauen|hören|klicken) sie|seht|schaut',
  },
  fr: {
    image: "(?:image|photo|illustration|dessin|carte|galerie)s?|captures? d'écran",
    chart: '(?:graphique|infographie|diagramme|schéma|figure)s?',
    table: 'tableaux?',
    video: 'vidéos?|bande-annonce',
    audio: 'enregistrements?',
    code: 'code|script',
    determiners: 'ce|cet|cette|ces|voici(?: une?| l[ae]| les| quelques)?',
    above: 'ci-dessus|précédente?s?',
    below: 'ci-dessous|ci-après|suivante?s?',
    pointers: 'comme (?:ceci|suit)|ressemble à (?:ceci|ça)|voir ci-dessous',
    comments: 'voir ci-dessus|comme (?:on le voit|vous pouvez le voir)',
    announcements: '^voici|ci-dessous|suivante?s?',
    directives: 'voici|regardez|découvrez|écoutez|retrouvez',
  },
  es: {
    image: 'imagen|imágenes|(?:foto|fotografía|captura|dibujo|mapa|galería)s?|ilustración',
    chart: '(?:gráfic[oa]|infografía|diagrama|esquema|figura)s?',
    table: 'tablas?|cuadros?',
    video: 'v[ií]deos?|tráiler',
    audio: 'grabación|audios?',
    code: 'código',
    determiners: 'est[ae]|est[ao]s|siguientes?',
    above: '(?:de )?arriba|anterior|superior',
    below: '(?:de )?abajo|siguientes?|inferior|a continuación',
    pointers: 'como sigue|se ve así|(?:ver|muestra) a continuación',
    comments: 'como (?:se puede|puedes|podemos) ver',
    announcements: '^aquí|a continuación|siguientes?',
    directives: 'aquí (?:está|tienes|puedes ver)|mir[aáe]|vea|escuch[ae]',
  },
  it: {
    image: 'immagin[ei]|foto|fotografi[ae]|schermat[ae]|screenshot|disegno|mappa|galleria',
    chart: 'grafic[oi]|infografica|diagramma|schema|figura',
    table: 'tabell[ae]',
    video: 'video|filmato|trailer',
    audio: 'registrazione',
    code: 'codice',
    determiners: "quest[aeio']|seguent[ei]|ecco(?: una?| il| la| alcune)?",
    above: '(?:qui )?sopra|precedente',
    below: '(?:qui )?sotto|seguent[ei]|sottostante',
    pointers: 'come segue|(?:vedere|mostrato) (?:qui sotto|di seguito)',
    comments: 'come (?:si vede|(?:si può|potete|puoi) vedere)',
    announcements: '^ecco|qui sotto|di seguito|seguent[ei]',
    directives: 'ecco|guarda(?:te)?|ascolta(?:te)?',
  },
  pt: {
    image: 'image(?:m|ns)|(?:foto|fotografia|captura|desenho|mapa|galeria)s?|ilustração',
    chart: '(?:gráfico|infográfico|diagrama|esquema|figura)s?',
    table: 'tabelas?|quadros?',
    video: 'vídeos?|trailer',
    audio: 'gravação|áudios?',
    code: 'código',
    determiners: '[dn]?es[st][ae]s?|seguintes?|(?:veja|confira|assista) (?:[ao]s?|ao)',
    above: 'acima|anterior',
    below: 'abaixo|a seguir|seguintes?',
    pointers: 'como segue|(?:veja|confira) (?:abaixo|a seguir)',
    comments: 'como (?:se pode|você pode|podemos) ver',
    announcements: '^aqui|^veja|^confira|a seguir|seguintes?',
    directives: 'veja|confira|assista|ouça',
  },
  nl: {
    image: "afbeelding(?:en)?|foto(?:'s)?|plaatjes?|screenshots?|tekening|kaart|galerij",
    chart: 'grafiek(?:en)?|infographic|diagram|schema|figuur',
    table: 'tabel(?:len)?|overzicht',
    video: "video(?:'s)?|filmpjes?|trailer",
    audio: 'opname',
    code: 'code',
    determiners: 'deze|dit|volgende',
    above: 'hierboven|bovenstaande?',
    below: 'hieronder|onderstaande?',
    pointers: 'als volgt|er zo uit|(?:zie|kijk) hieronder|hieronder (?:zie je|te zien)',
    comments: 'zoals je (?:ziet|kunt zien)|hierboven (?:zie je|te zien)',
    announcements: '^hier|hieronder|volgende',
    directives: 'bekijk|kijk|beluister|hier (?:is|zie je)',
  },
};
