import type { Translations } from '../narration/phrases/buildPhrase';

/** Why an item or a request cannot be played. A screen shows the English text. */
// prettier-ignore
export const CAUSES = {
  unknown: {
    en: 'Something went wrong.', de: 'Etwas ist schiefgelaufen.', fr: 'Une erreur s’est produite.', es: 'Algo ha fallado.',
    it: 'Si è verificato un errore.', pt: 'Ocorreu um erro.', nl: 'Er is iets misgegaan.',
  },
  offline: {
    en: 'You’re offline.', de: 'Keine Verbindung.', fr: 'Pas de connexion.', es: 'Sin conexión.',
    it: 'Nessuna connessione.', pt: 'Sem conexão.', nl: 'Geen verbinding.',
  },
  missingVoice: {
    en: 'This device has no voice for that language.', de: 'Für diese Sprache ist keine Stimme installiert.', fr: 'Aucune voix n’est installée pour cette langue.', es: 'No hay ninguna voz instalada para ese idioma.',
    it: 'Non è installata nessuna voce per questa lingua.', pt: 'Não há nenhuma voz instalada para esse idioma.', nl: 'Er is geen stem geïnstalleerd voor die taal.',
  },
  textUnreachable: {
    en: 'The story’s text couldn’t be fetched.', de: 'Der Text des Artikels konnte nicht geladen werden.', fr: 'Le texte de l’article n’a pas pu être chargé.', es: 'No se ha podido cargar el texto del artículo.',
    it: 'Non è stato possibile caricare il testo dell’articolo.', pt: 'Não foi possível carregar o texto do artigo.', nl: 'De tekst van het artikel kon niet worden geladen.',
  },
  textOffline: {
    en: 'You’re offline and the story isn’t downloaded.', de: 'Keine Verbindung, und der Artikel ist nicht heruntergeladen.', fr: 'Pas de connexion, et l’article n’est pas téléchargé.', es: 'No hay conexión y el artículo no está descargado.',
    it: 'Non c’è connessione e l’articolo non è stato scaricato.', pt: 'Não há conexão e o artigo não foi baixado.', nl: 'Er is geen verbinding en het artikel is niet gedownload.',
  },
  audioUnreachable: {
    en: 'The episode’s audio couldn’t be loaded.', de: 'Die Folge konnte nicht geladen werden.', fr: 'L’épisode n’a pas pu être chargé.', es: 'No se ha podido cargar el episodio.',
    it: 'Non è stato possibile caricare l’episodio.', pt: 'Não foi possível carregar o episódio.', nl: 'De aflevering kon niet worden geladen.',
  },
  audioOffline: {
    en: 'You’re offline and the episode isn’t downloaded.', de: 'Keine Verbindung, und die Folge ist nicht heruntergeladen.', fr: 'Pas de connexion, et l’épisode n’est pas téléchargé.', es: 'No hay conexión y el episodio no está descargado.',
    it: 'Non c’è connessione e l’episodio non è stato scaricato.', pt: 'Não há conexão e o episódio não foi baixado.', nl: 'Er is geen verbinding en de aflevering is niet gedownload.',
  },
  audioUnplayable: {
    en: 'The episode’s file couldn’t be played.', de: 'Die Datei der Folge ist nicht lesbar.', fr: 'Le fichier de l’épisode est illisible.', es: 'No se ha podido leer el archivo del episodio.',
    it: 'Il file dell’episodio non è leggibile.', pt: 'Não foi possível ler o arquivo do episódio.', nl: 'Het bestand van de aflevering is onleesbaar.',
  },
  missingItem: {
    en: 'That item is no longer available.', de: 'Das ist nicht mehr verfügbar.', fr: 'Cet élément n’est plus disponible.', es: 'Ese elemento ya no está disponible.',
    it: 'Questo elemento non è più disponibile.', pt: 'Esse item não está mais disponível.', nl: 'Dat item is niet meer beschikbaar.',
  },
  unknownFeed: {
    en: 'That isn’t one of your sources.', de: 'Diese Quelle ist nicht abonniert.', fr: 'Ce n’est pas l’une de vos sources.', es: 'Esa no es una de tus fuentes.',
    it: 'Non è una delle tue fonti.', pt: 'Essa não é uma das suas fontes.', nl: 'Dat is niet een van je bronnen.',
  },
  emptyQueue: {
    en: 'Your Playlist is empty.', de: 'Die Playlist ist leer.', fr: 'Votre playlist est vide.', es: 'Tu lista de reproducción está vacía.',
    it: 'La tua playlist è vuota.', pt: 'A sua playlist está vazia.', nl: 'Je afspeellijst is leeg.',
  },
  noUnreadArticles: {
    en: 'There are no new stories to read.', de: 'Es gibt keine neuen Artikel.', fr: 'Il n’y a pas de nouvel article.', es: 'No hay artículos nuevos.',
    it: 'Non ci sono nuovi articoli.', pt: 'Não há artigos novos.', nl: 'Er zijn geen nieuwe artikelen.',
  },
  noSavedArticles: {
    en: 'There are no saved stories to read.', de: 'Es gibt keine gespeicherten Artikel.', fr: 'Il n’y a pas d’article enregistré.', es: 'No hay artículos guardados.',
    it: 'Non ci sono articoli salvati.', pt: 'Não há artigos salvos.', nl: 'Er zijn geen bewaarde artikelen.',
  },
  noEpisodes: {
    en: 'There are no unplayed episodes.', de: 'Es gibt keine ungehörten Folgen.', fr: 'Il n’y a pas d’épisode à écouter.', es: 'No hay episodios sin escuchar.',
    it: 'Non ci sono episodi da ascoltare.', pt: 'Não há episódios para ouvir.', nl: 'Er zijn geen onbeluisterde afleveringen.',
  },
  noHeadlines: {
    en: 'There are no headlines to read.', de: 'Es gibt keine Schlagzeilen.', fr: 'Il n’y a pas de titre à lire.', es: 'No hay titulares que leer.',
    it: 'Non ci sono titoli da leggere.', pt: 'Não há manchetes para ler.', nl: 'Er zijn geen koppen om voor te lezen.',
  },
} satisfies Record<string, Translations>;
