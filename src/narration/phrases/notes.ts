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
} satisfies Record<string, Translations>;
