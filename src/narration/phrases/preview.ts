import type { Translations } from './buildPhrase';

/** Follows the title of an article whose rest is behind a paywall. */
export const PREVIEW_PHRASE: Translations = {
  en: 'This is a preview. The full story is for subscribers.',
  de: 'Dies ist eine Vorschau. Den ganzen Artikel gibt es nur im Abo.',
  fr: 'Ceci est un aperçu. L’article complet est réservé aux abonnés.',
  es: 'Esto es un avance. El artículo completo es para suscriptores.',
  it: 'Questa è un’anteprima. L’articolo completo è riservato agli abbonati.',
  pt: 'Esta é uma prévia. O artigo completo é para assinantes.',
  nl: 'Dit is een voorproefje. Het hele artikel is voor abonnees.',
};
