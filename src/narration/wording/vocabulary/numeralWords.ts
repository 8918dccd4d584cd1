/** The words that show the letters after them to be a Roman numeral. */
// prettier-ignore
export const NUMERAL_WORDS = {
  /** These take a cardinal number. */
  labels: (
    'act amendment annex appendix article book bowl category chapter class division episode factor grade level mark ' +
    'part phase round scene schedule season section stage step tier title type vatican vol volume war wrestlemania ' +
    'abschnitt akt anhang anlage band basel buch kapitel kategorie klasse sekundarstufe sgb hartz staffel stadium stufe teil typ ' +
    'acte chapitre livre partie titre tome capítulo fase parte siglo tipo título tomo capitolo secolo século deel hoofdstuk'
  ).split(' '),
  titles: (
    'Czar Emperor Empress Kaiser King Patriarch Pharaoh Pope Prince Queen Sultan Tsar ' +
    'Fürst Graf Herzog Kaiserin König Königin Kurfürst Papst Prinz Zar'
  ).split(' '),
  kings: (
    'Abdullah Albert Alexander Alfonso Benedict Benedikt Boniface Carlos Charles Christian Clemens Clement Constantine ' +
    'Edward Felipe Ferdinand Francis Franz Frederick Frederik Friedrich Georg George Gregor Gregory Gustav Harald ' +
    'Heinrich Henri Henry Innocent Ivan James Johann Johannes John Joseph Julius Karl Leo Leopold Louis Ludwig ' +
    'Maximilian Mehmed Mohammed Napoleon Nicholas Nikolaus Otto Paul Peter Philip Philipp Pius Ptolemy Ramesses ' +
    'Ramses Richard Rudolf Sixtus Urban Wilhelm William'
  ).split(' '),
  queens: 'Catherine Cleopatra Elisabeth Elizabeth Isabella Katharina Margrethe Mary'.split(' '),
};

/** From the first on, by ISO 639 code. */
// prettier-ignore
export const ORDINAL_NAMES: Record<string, string[] | undefined> = {
  en: (
    'First Second Third Fourth Fifth Sixth Seventh Eighth Ninth Tenth Eleventh Twelfth Thirteenth Fourteenth ' +
    'Fifteenth Sixteenth Seventeenth Eighteenth Nineteenth Twentieth Twenty-first Twenty-second Twenty-third'
  ).split(' '),
  de: (
    'Erste Zweite Dritte Vierte Fünfte Sechste Siebte Achte Neunte Zehnte Elfte Zwölfte Dreizehnte Vierzehnte ' +
    'Fünfzehnte Sechzehnte Siebzehnte Achtzehnte Neunzehnte Zwanzigste Einundzwanzigste Zweiundzwanzigste Dreiundzwanzigste'
  ).split(' '),
};
