import { once } from 'es-toolkit/function';
import { splitIntoWords } from '../utils/splitIntoWords';

/** What a word of a spoken request asks for. `filler` asks for nothing. */
export type Intent = keyof typeof WORDS_BY_INTENT;

/** One string for each language: English, German, French, Spanish, Italian, Portuguese, Dutch. */
const WORDS_BY_INTENT = {
  headlines: [
    'headline headlines',
    'Schlagzeilen Überschriften',
    'titres',
    'titulares',
    'titoli',
    'manchetes',
    'koppen',
  ],
  commute: ['commute', 'Arbeitsweg', 'trajet', 'trayecto', 'tragitto', 'trajeto', 'rit'],
  podcast: [
    'podcast podcasts episode episodes show',
    'Folge Folgen Sendung',
    'émission',
    'episodio programa',
    'puntata',
    'episódios',
    'aflevering',
  ],
  saved: [
    'saved',
    'gespeicherte gespeicherten',
    'enregistrés',
    'guardados guardadas',
    'salvati',
    'salvos',
    'bewaarde',
  ],
  queue: ['playlist queue', 'Wiedergabeliste', 'liste', 'lista', 'coda', 'fila', 'afspeellijst'],
  folder: ['folder', 'Ordner', 'dossier', 'carpeta', 'cartella', 'pasta', 'map'],
  news: [
    'news story stories article articles blog feed feeds source sources unread all everything',
    'Nachrichten Artikel Meldungen ungelesene ungelesenen alle alles',
    'actualité actualités infos informations nouvelles tout tous',
    'noticias artículos todo todos todas',
    'notizie articoli tutto',
    'artigos tudo',
    'nieuws artikelen',
  ],
  filler: [
    `Earshot app play read listen hear resume continue start put give tell fill catch please can
     could would will you I d want like let s what is are new latest newest recent top today todays
     morning now again aloud next first thanks some something anything a an the this me my us by for from in of on to up with using`,
    `spiel spiele spielen abspielen ab lies vor vorlesen hören starte fülle weiter bitte kannst du ich
     möchte will mir mein meine meinen meinem neueste neuesten neues aktuellen heute jetzt mal anhören starten etwas der die das
     den dem ein eine einen aus von vom mit auf`,
    `joue jouer lis lire lecture lance mets écouter écoute remplis reprends peux tu je veux voudrais
     moi il te vous plaît mon ma mes le la les l un une de des du gros dernier derniers dernière
     dernières jour aujourd hui maintenant avec sur dans`,
    `pon ponme poner reproduce reproducir reproducción lee léeme leer escuchar oír llena por favor
     puedes quiero mi mis el los las una del último últimos última últimas hoy ahora algo con en`,
    `riproduci leggi leggimi metti ascoltare voglio puoi per favore mio mia miei gli di da ultime
     ultimi oggi ora adesso su`,
    'toca tocar toque reproduzir leia ouvir quero pode meu meus minha o os as um uma do hoje agora com no',
    'speel af lees voor luisteren naar ik wil horen mijn het een van laatste vandaag nu afspelen met op',
  ],
};

/** Built at the first request, because the launch does not need it. */
const getIntentsByWord = once(() => {
  const intents = Object.keys(WORDS_BY_INTENT) as Intent[];
  return new Map(
    intents.flatMap((intent) =>
      splitIntoWords(WORDS_BY_INTENT[intent].join(' ')).map((word) => [word, intent] as const),
    ),
  );
});

/** Lists the intents of `words`, which come from `splitIntoWords`. */
export function listIntents(words: string[]): Intent[] {
  return words.flatMap((word) => getIntentsByWord().get(word) ?? []);
}

/**
 * Whether `word` is no known part of a request, and so may be part of a name. A whole name is found
 * without this list. It tells "today's news" from a request for a source that is not followed.
 */
export function isUnknownWord(word: string): boolean {
  return !getIntentsByWord().has(word);
}
