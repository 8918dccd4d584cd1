/**
 * Abbreviations that precede a name or a number, and so do not end a sentence, by ISO 639 code.
 * They supplement the lists of sentencex, and are in lower case without their last full stop.
 */
const ABBREVIATIONS_BY_LANGUAGE: Record<string, string | undefined> = {
  cs: 'č čl doc gen ing judr mgr mj mudr nám např odst phdr prof resp str sv tj tzv ul',
  da: 'bl.a ca dvs f.eks hhv inkl jf kl nr sct skt',
  de: 'abb abs anm bd bspw dt eidg evtl exkl gem ggf hl hrsg ing inkl mio mrd msp pck rd sog stellv stk tel tsd vgl zzgl',
  en: 'approx apt aug avg dec dr eg est feb fri ie mon nov oct rec sept st ste thurs tr tues vol vs www',
  es: 'art av avda dña dra gral ing lic núm pág sra sta',
  fi: 'esim klo ks mm n ns prof ts',
  fr: 'art av cf env mgr mm p st ste',
  hr: 'br čl dr mr npr prof sv tj tzv',
  hu: 'dr id ifj ill kb pl prof szt ún',
  it: 'art avv dott ing mons n on pag prof sen sig',
  nl: 'bijv blz ca dhr dr drs ir mevr mr nr o.a prof st',
  no: 'bl.a ca dr dvs f.eks inkl jf kl nr st',
  pl: 'al art ds dr dyr gen godz hab im inż kpt ks m.in mec mł np nr ok pl por prof red sierż st św tel tj tzn tzw ul ust woj ws',
  pt: 'art av dr dra eng pág prof sr sra sta',
  ro: 'alin art dl dna dr nr prof sf str',
  ru: 'им напр ок проф св см ст стр т.е т.н тыс ул',
  sv: 'bl.a ca dvs inkl kl nr s.k t.ex',
  tr: 'av doç dr örn prof sn yrd',
  uk: 'вул ім м напр проф св ст тис',
};

export function isAbbreviation(word: string, languageCode: string): boolean {
  const abbreviations = ABBREVIATIONS_BY_LANGUAGE[languageCode]?.split(' ') ?? [];
  return abbreviations.includes(word.toLowerCase());
}
