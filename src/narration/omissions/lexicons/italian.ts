import type { Lexicon } from './lexicon';

// prettier-ignore
export const ITALIAN: Lexicon = {
  appeals: [
    'iscriviti', '^(?:abbona|registra)ti', '(?:iscrivete|abbonate)vi', '(?:segui|seguite|contatta|contattate|scrivi|scrivete|sostieni)ci', '(?:nostr[ao]|mia)(?: \\S+)? (?:newsletter|canale (?:telegram|whatsapp|youtube))', 'nella tua casella',
    'riservato agli abbonati', 'sei già abbonato', 'per continuare a leggere', '(?:fa(?:cc|tec)(?:i|elo) sapere|di(?:cc|tec)(?:i|elo)) .{0,60}nei commenti', 'lascia(?:te)? un commento', "condividi (?:questo |l')articolo", 'link di affiliazione', 'fai una donazione',
  ],
  notices: ['questo articolo è (?:stato )?(?:\\S+ )?(?:pubblicato|tradotto|realizzato|apparso|uscito)', 'riproduzione riservata', '^(?:ha collaborato|traduzione di)', 'scopo informativo', 'diritti riservati'],
  pageNotes: ['clicca (?:sull.immagine|sulla foto|sul link)', '^questo articolo è stato pubblicato (?:originariamente|per la prima volta)', 'con il (?:nostro )?codice sconto', 'per visualizzare questo contenuto'],
  profiles: ['è (?:una?|il|la) ?(?:\\S+ ){0,3}\\S*(?:leader|azienda|società|gruppo|associazione)', 'con sede (?:a|in)'],
  pointers: ['^(?:leggi|guarda|scopri|consulta|ascolta)', '(?:puoi|potete) (?:leggere|trovare|consultare)', "da(?:i|te) un'occhiata", 'potrebbe interessar[tv]i', 'per (?:saperne di più|approfondire)', '(?:maggiori|ulteriori) informazioni'],
  requests: ['^(?:scarica|prova|prenota|acquista|richiedi|contatta|ricevi|visita|scopri|segui)', 'unisciti', 'clicca'],
  pitches: ['[tv]i (?:offriamo|aiutiamo)', 'possiamo aiutar[tv]i', 'il nostro team (?:[tv]i|è a)'],
  benefits: ['[tv]i (?:offre|aiuta|permette)', 'offriamo'],
  products: ['(?:nostr[aoie]|mi[ao]) (?:\\S+ )?(?:articol[oi]|guid[ae]|recensione|sito|blog|podcast|app|servizi|negozio|speciale)'],
  incentives: ['gratis', 'gratuit\\w+', 'subito', 'oggi stesso', 'senza impegno', 'sconto'],
  reader: ['ti', 'tu[aoe]?', 'tuoi', 'voi', 'vostr[aoie]'],
  publisher: ['noi', 'nostr[aoie]'],
  continuations: ['lì', 'oppure', 'grazie(?! a)'],
  dependents: ['quest[ioe]', 'poi', 'ma'],
  contrasts: ['(?<=, )ma'],
  pageReferences: ['qui sotto', 'clicc\\w+', 'link', 'newsletter', 'abbona\\w+', 'redazione'],
  exemptions: ['detto', 'dichiarato', 'spiega(?:to)?', 'polizia', 'carabinieri', 'suicidio'],
  headings: ['chi siamo', 'newsletter', 'bisogno di aiuto', 'perché sceglierci'],
  conclusions: ['conclusion[ei]', 'in sintesi'],
  appendices: ['faq', 'domande frequenti'],
  biographies: ["è (?:\\S+ ){0,3}(?:un')?(?:giornalista|redatt(?:ore|rice)|aut(?:ore|rice)|scritt(?:ore|rice)|corrispondente)", 'scrive (?:di|per)'],
};
