import type { Translations } from './buildPhrase';

/** What the voice says before and after a run of headlines. */
export const HEADLINE_PHRASES = {
  introduction: {
    en: 'The headlines.',
    de: 'Die Schlagzeilen.',
    fr: 'Les titres.',
    es: 'Los titulares.',
    it: 'I titoli.',
    pt: 'As manchetes.',
    nl: 'De koppen.',
  },
  explanation: {
    en: 'On your headset or steering wheel, press Previous to hear a story, or Next to move on.',
    de: 'Am Headset oder Lenkrad spielt Zurück den Artikel ab, und Weiter führt zur nächsten Schlagzeile.',
    fr: 'Sur le casque ou au volant, appuyez sur Précédent pour écouter un article, ou sur Suivant pour passer.',
    es: 'En los auriculares o el volante, pulsa Anterior para escuchar un artículo, o Siguiente para continuar.',
    it: 'Sulle cuffie o sul volante, premi Indietro per ascoltare un articolo, o Avanti per proseguire.',
    pt: 'No fone ou no volante, pressione Anterior para ouvir um artigo, ou Próximo para continuar.',
    nl: 'Druk op je headset of stuur op Vorige om een artikel te horen, of op Volgende om verder te gaan.',
  },
  closing: {
    en: 'That was the last headline.',
    de: 'Das war die letzte Schlagzeile.',
    fr: 'C’était le dernier titre.',
    es: 'Ese era el último titular.',
    it: 'Questo era l’ultimo titolo.',
    pt: 'Essa foi a última manchete.',
    nl: 'Dat was de laatste kop.',
  },
} satisfies Record<string, Translations>;
