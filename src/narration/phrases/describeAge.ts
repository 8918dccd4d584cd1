import { translatePhrase, type Translations } from './buildPhrase';

/** Longest first. */
// prettier-ignore
const AGE_UNITS: { dayCount: number; translations: Translations }[] = [
  { dayCount: 365, translations: { en: 'Published {count} years ago.', de: 'Erschienen vor {count} Jahren.', fr: 'Publié il y a {count} ans.', es: 'Publicado hace {count} años.', it: 'Pubblicato {count} anni fa.', pt: 'Publicado há {count} anos.', nl: '{count} jaar geleden verschenen.' } },
  { dayCount: 30.4, translations: { en: 'Published {count} months ago.', de: 'Erschienen vor {count} Monaten.', fr: 'Publié il y a {count} mois.', es: 'Publicado hace {count} meses.', it: 'Pubblicato {count} mesi fa.', pt: 'Publicado há {count} meses.', nl: '{count} maanden geleden verschenen.' } },
  { dayCount: 7, translations: { en: 'Published {count} weeks ago.', de: 'Erschienen vor {count} Wochen.', fr: 'Publié il y a {count} semaines.', es: 'Publicado hace {count} semanas.', it: 'Pubblicato {count} settimane fa.', pt: 'Publicado há {count} semanas.', nl: '{count} weken geleden verschenen.' } },
  { dayCount: 1, translations: { en: 'Published {count} days ago.', de: 'Erschienen vor {count} Tagen.', fr: 'Publié il y a {count} jours.', es: 'Publicado hace {count} días.', it: 'Pubblicato {count} giorni fa.', pt: 'Publicado há {count} dias.', nl: '{count} dagen geleden verschenen.' } },
];

/** An age is given in the longest unit that it exceeds twice, so no singular is needed. */
const MIN_UNIT_COUNT = 2;

/** Returns null for an age of at most two days, and in a language that has no translation. */
export function describeAge(ageDays: number, language: string): string | null {
  const unit = AGE_UNITS.find(({ dayCount }) => ageDays > MIN_UNIT_COUNT * dayCount);
  if (!unit) return null;
  return translatePhrase(unit.translations, language, {
    count: Math.floor(ageDays / unit.dayCount),
  });
}
