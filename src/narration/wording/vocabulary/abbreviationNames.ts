import type { PhraseLanguage } from '../../phrases/buildPhrase';

/** Expansions by abbreviation, which is written without spaces and without its last full stop. */
type Expansions = Record<string, string>;

interface AbbreviationNames {
  anywhere: Expansions;
  /** Elsewhere these are words or initials, as "No." and "Gen." are. */
  beforeNumber: Expansions;
  beforeName: Expansions;
}

/** It lacks those that every engine knows, such as "Mr." and "Dr.". */
// prettier-ignore
export const ABBREVIATION_NAMES: Record<PhraseLanguage, AbbreviationNames> = {
  en: {
    anywhere: {
      'e.g': 'for example', eg: 'for example', 'i.e': 'that is,', ie: 'that is,', etc: 'et cetera',
      'a.k.a': 'also known as', cf: 'compare', viz: 'namely', 'w.r.t': 'with respect to', incl: 'including',
      excl: 'excluding', misc: 'miscellaneous', dept: 'department',
      assn: 'association', univ: 'university', intl: 'international', qty: 'quantity', pkg: 'package', ea: 'each',
      natl: 'national', Mtn: 'Mountain', Pl: 'Place', Sq: 'Square', Corp: 'Corporation', resp: 'respectively',
      Ln: 'Lane', Bros: 'Brothers', Jr: 'Junior', 'Ph.D': 'PhD',
    },
    beforeNumber: {
      No: 'Number', Nos: 'Numbers', fig: 'figure', figs: 'figures', vol: 'volume', p: 'page', pp: 'pages', pg: 'page',
      ch: 'chapter', Sec: 'Section', Art: 'Article', para: 'paragraph', ep: 'episode', pt: 'part', eq: 'equation',
      Op: 'Opus', Prop: 'Proposition', ext: 'extension', apt: 'apartment', Ste: 'Suite', Rte: 'Route',
      tel: 'telephone', c: 'circa', ca: 'circa', reg: 'regularly', orig: 'originally', max: 'maximum',
      min: 'minimum', ver: 'version', chap: 'chapter', vols: 'volumes', eqs: 'equations', Rm: 'Room',
    },
    beforeName: {
      Gov: 'Governor', Sen: 'Senator', Sens: 'Senators', Rep: 'Representative', Reps: 'Representatives',
      Pres: 'President', Amb: 'Ambassador', Atty: 'Attorney', Supt: 'Superintendent', Prof: 'Professor',
      Asst: 'Assistant', Assoc: 'Associate', Rev: 'Reverend', Fr: 'Father', Msgr: 'Monsignor', Hon: 'Honorable',
      Rt: 'Right', Gen: 'General', Brig: 'Brigadier', Col: 'Colonel', Maj: 'Major', Capt: 'Captain',
      Lt: 'Lieutenant', Sgt: 'Sergeant', Cpl: 'Corporal', Pvt: 'Private', Adm: 'Admiral', Cmdr: 'Commander',
      Det: 'Detective', Insp: 'Inspector', Mt: 'Mount', Ft: 'Fort', ft: 'featuring',
      Cllr: 'Councillor', Del: 'Delegate', Dist: 'District', Spc: 'Specialist', Pfc: 'Private First Class', Ofc: 'Officer',
      Cdr: 'Commander', Sec: 'Secretary', tr: 'translated by', dir: 'directed by',
    },
  },
  de: {
    anywhere: {
      'z.B': 'zum Beispiel', 'd.h': 'das heißt', 'u.a': 'unter anderem', 'v.a': 'vor allem', 'z.T': 'zum Teil',
      'u.U': 'unter Umständen', 'i.d.R': 'in der Regel', 'o.ä': 'oder ähnliches', 'o.Ä': 'oder Ähnliches',
      'u.ä': 'und ähnliches', 'u.Ä': 'und Ähnliches', 'u.v.m': 'und vieles mehr', uvm: 'und vieles mehr',
      'm.E': 'meines Erachtens', 's.o': 'siehe oben', 's.u': 'siehe unten', 'a.D': 'außer Dienst',
      'v.Chr': 'vor Christus', 'n.Chr': 'nach Christus', 'd.Red': 'der Redaktion', Anm: 'Anmerkung',
      mtl: 'monatlich', tägl: 'täglich', ehem: 'ehemals', allg: 'allgemein', lt: 'laut', incl: 'inklusive',
      bzw: 'beziehungsweise', bspw: 'beispielsweise', bzgl: 'bezüglich', ca: 'circa', etc: 'et cetera',
      usw: 'und so weiter', evtl: 'eventuell', ggf: 'gegebenenfalls', ggü: 'gegenüber', inkl: 'inklusive',
      exkl: 'exklusive', zzgl: 'zuzüglich', vgl: 'vergleiche', mind: 'mindestens',
      insb: 'insbesondere', geb: 'geboren', engl: 'englisch', Hrsg: 'Herausgeber', Jh: 'Jahrhundert',
      Mio: 'Millionen', Mrd: 'Milliarden', Tsd: 'Tausend', MwSt: 'Mehrwertsteuer', Str: 'Straße',
      'i.V.m': 'in Verbindung mit', 'i.S.d': 'im Sinne des', 'i.S.v': 'im Sinne von', 'i.H.v': 'in Höhe von', 'a.F': 'alte Fassung',
      'n.F': 'neue Fassung', 'z.Zt': 'zur Zeit', zzt: 'zurzeit', 'o.g': 'oben genannten', 'a.M': 'am Main', 'p.a': 'pro Jahr',
      'p.P': 'pro Person', 'u.a.m': 'und anderes mehr', gem: 'gemäß', ggfs: 'gegebenenfalls', eventl: 'eventuell',
      einschl: 'einschließlich', abzgl: 'abzüglich', insg: 'insgesamt', insbes: 'insbesondere', urspr: 'ursprünglich',
      vorauss: 'voraussichtlich', vsl: 'voraussichtlich', jährl: 'jährlich', entspr: 'entsprechend', erm: 'ermäßigt',
      Erw: 'Erwachsene', gest: 'gestorben', frz: 'französisch', ital: 'italienisch', lat: 'lateinisch', griech: 'griechisch',
      hg: 'herausgegeben', hrsg: 'herausgegeben', Hg: 'Herausgeber', Aufl: 'Auflage', Urt: 'Urteil', Beschl: 'Beschluss',
      Az: 'Aktenzeichen', ff: 'und folgende', Jhd: 'Jahrhundert', Lkr: 'Landkreis', Hbf: 'Hauptbahnhof', vs: 'gegen',
      Jr: 'Junior',
    },
    beforeNumber: {
      Nr: 'Nummer', Abs: 'Absatz', Abb: 'Abbildung', Bd: 'Band', Kap: 'Kapitel', S: 'Seite', Tel: 'Telefon',
      max: 'maximal', min: 'mindestens', rd: 'rund', Ziff: 'Ziffer', Rn: 'Randnummer', Rdn: 'Randnummer', Tz: 'Textziffer',
      Jg: 'Jahrgang', Tab: 'Tabelle',
    },
    beforeName: { Prof: 'Professor', geb: 'geborene' },
  },
  fr: {
    anywhere: { 'p.ex': 'par exemple', etc: 'et cetera', cf: 'voir', env: 'environ', ndlr: 'note de la rédaction', vs: 'contre', hab: 'habitants' },
    beforeNumber: { p: 'page', art: 'article', vol: 'volume', tél: 'téléphone', pp: 'pages', chap: 'chapitre', fig: 'figure' },
    beforeName: { MM: 'Messieurs', Pr: 'Professeur', Mgr: 'Monseigneur', bd: 'boulevard' },
  },
  es: {
    anywhere: { 'p.ej': 'por ejemplo', etc: 'etcétera', aprox: 'aproximadamente', 'EE.UU': 'Estados Unidos', Ud: 'usted', Uds: 'ustedes', 'a.C': 'antes de Cristo', 'd.C': 'después de Cristo', vs: 'contra' },
    beforeNumber: { pág: 'página', núm: 'número', art: 'artículo', tel: 'teléfono' },
    beforeName: { Sr: 'señor', Sra: 'señora', Dra: 'doctora', Prof: 'profesor', Gral: 'general', Av: 'avenida', Avda: 'avenida', Dña: 'doña', Lic: 'licenciado', Ing: 'ingeniero', Sta: 'Santa' },
  },
  it: {
    anywhere: { ecc: 'eccetera', es: 'esempio', 'q.b': 'quanto basta', ca: 'circa', 'a.C': 'avanti Cristo', 'd.C': 'dopo Cristo', cfr: 'confronta', vs: 'contro' },
    beforeNumber: { pag: 'pagina', n: 'numero', art: 'articolo', tel: 'telefono' },
    beforeName: { sig: 'signor', dott: 'dottor', prof: 'professor', avv: 'avvocato', ing: 'ingegner', mons: 'monsignor', sen: 'senatore' },
  },
  pt: {
    anywhere: { 'p.ex': 'por exemplo', etc: 'et cetera', aprox: 'aproximadamente', 'a.C': 'antes de Cristo', 'd.C': 'depois de Cristo', Ltda: 'Limitada' },
    beforeNumber: { pág: 'página', art: 'artigo', tel: 'telefone' },
    beforeName: { Sr: 'senhor', Sra: 'senhora', Dra: 'doutora', Prof: 'professor', Profa: 'professora', Av: 'avenida', dep: 'deputado', sen: 'senador' },
  },
  nl: {
    anywhere: {
      bijv: 'bijvoorbeeld', 'o.a': 'onder andere', 'd.w.z': 'dat wil zeggen', 'm.b.t': 'met betrekking tot',
      'i.p.v': 'in plaats van', 't.o.v': 'ten opzichte van', enz: 'enzovoort', ca: 'circa', incl: 'inclusief',
      excl: 'exclusief', 'm.u.v': 'met uitzondering van', 'i.v.m': 'in verband met', 'n.a.v': 'naar aanleiding van',
      'd.m.v': 'door middel van', 'o.b.v': 'op basis van', 'm.a.w': 'met andere woorden', 'i.s.m': 'in samenwerking met',
      't.a.v': 'ten aanzien van', 'o.m': 'onder meer', 'p.p': 'per persoon', 'z.s.m': 'zo snel mogelijk', etc: 'et cetera',
      evt: 'eventueel', zgn: 'zogenaamde', resp: 'respectievelijk', 'v.Chr': 'voor Christus', 'n.Chr': 'na Christus',
    },
    beforeNumber: { nr: 'nummer', blz: 'bladzijde', art: 'artikel' },
    beforeName: { dhr: 'de heer', mevr: 'mevrouw', prof: 'professor' },
  },
};
