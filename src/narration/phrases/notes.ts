import type { Translations } from './buildPhrase';

/** What the voice says about playback, between stories. */
export const NOTES = {
  excerpt: {
    en: 'That was only an excerpt of the story.',
    de: 'Das war nur ein Auszug des Artikels.',
    fr: 'Ce n’était qu’un extrait de l’article.',
    es: 'Eso era solo un extracto del artículo.',
    it: 'Questo era solo un estratto dell’articolo.',
    pt: 'Este foi apenas um trecho do artigo.',
    nl: 'Dat was slechts een fragment van het artikel.',
  },
  noText: {
    en: 'This story has no text to read.',
    de: 'Dieser Artikel hat keinen Text zum Vorlesen.',
    fr: 'Cet article n’a pas de texte à lire.',
    es: 'Este artículo no tiene texto que leer.',
    it: 'Questo articolo non ha testo da leggere.',
    pt: 'Este artigo não tem texto para ler.',
    nl: 'Dit artikel heeft geen tekst om voor te lezen.',
  },
  skipped: {
    en: 'Skipped “{title}” for now.',
    de: '„{title}“ lässt sich gerade nicht abspielen und wird vorerst übersprungen.',
    fr: 'Impossible de lire « {title} » pour le moment. Passons à la suite.',
    es: 'No se puede reproducir «{title}» por ahora. Pasamos a lo siguiente.',
    it: 'Per ora non è possibile riprodurre «{title}». Si passa oltre.',
    pt: 'Não é possível reproduzir “{title}” por enquanto. Passamos ao próximo.',
    nl: '“{title}” kan nu niet worden afgespeeld en wordt voorlopig overgeslagen.',
  },
  playingStored: {
    en: 'You’re offline. Playing what is stored on this device.',
    de: 'Keine Verbindung. Es geht mit gespeicherten Inhalten weiter.',
    fr: 'Pas de connexion. La lecture continue avec les contenus enregistrés.',
    es: 'Sin conexión. Se reproducirá lo que está guardado en el dispositivo.',
    it: 'Nessuna connessione. Si prosegue con i contenuti salvati.',
    pt: 'Sem conexão. A reprodução continua com o que está guardado no dispositivo.',
    nl: 'Geen verbinding. Het afspelen gaat verder met wat is opgeslagen.',
  },
  waiting: {
    en: 'Playback will continue as soon as it can.',
    de: 'Keine Verbindung. Die Wiedergabe geht weiter, sobald es möglich ist.',
    fr: 'Pas de connexion. La lecture reprendra dès que possible.',
    es: 'Sin conexión. La reproducción continuará en cuanto sea posible.',
    it: 'Nessuna connessione. La riproduzione riprenderà appena possibile.',
    pt: 'Sem conexão. A reprodução continuará assim que possível.',
    nl: 'Geen verbinding. Het afspelen gaat verder zodra het kan.',
  },
  stopped: {
    en: 'Playback is paused.',
    de: 'Die Wiedergabe ist nicht möglich und wurde angehalten.',
    fr: 'La lecture est impossible et a été mise en pause.',
    es: 'No se puede continuar. La reproducción está en pausa.',
    it: 'Impossibile continuare. La riproduzione è in pausa.',
    pt: 'Não é possível continuar. A reprodução está em pausa.',
    nl: 'Afspelen lukt niet en is gepauzeerd.',
  },
} satisfies Record<string, Translations>;
