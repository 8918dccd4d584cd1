import type { Lexicon } from './lexicon';

// prettier-ignore
export const FRENCH: Lexicon = {
  appeals: [
    '(?:abonnez|inscrivez)-vous', 'connectez-vous(?! (?:à|au|sur) (?!votre compte))', '(?:suivez|contactez|soutenez|rejoignez|écrivez|appelez|dites|retrouvez)-(?:nous|moi)', "n'hésitez pas à (?:nous|me|partager|laisser)", '(?:notre|nos|ma)(?: \\S+)? (?:newsletters?|infolettre|chaîne (?:whatsapp|youtube))',
    'dans votre boîte (?:mail|de réception)', '(?:réservée?|réservés) (?:aux|à nos) abonnés', 'déjà abonnée?', 'il vous reste \\d\\S* ?% de cet article', '(?:avis|nous|partagez) .{0,60}(?:en|dans les) commentaires?', 'laissez(?:-nous)? un commentaire', 'partagez cet article',
    'faites un don', "liens? (?:affiliés?|d'affiliation)", 'accepte[rz] les cookies', 'bloqueur de publicités?',
  ],
  notices: ['cet article (?:a été|est) (?:\\S+ )?(?:publié|republié|traduit|rédigé|réalisé|paru|sponsorisé)', '^propos recueillis par', '^avec (?:l.)?(?:afp|reuters)', "n'engagent que", 'à titre (?:informatif|indicatif)', 'tous droits réservés'],
  pageNotes: ['cliquez sur (?:l.image|la photo|le lien)', '^(?:cet )?article,? (?:a été )?(?:initialement|mis à jour le)', 'avec (?:le|notre) code promo', 'ce contenu est bloqué', 'pour afficher ce contenu'],
  profiles: ['est (?:une?|le|la|l.une? des) (?:\\S+ ){0,3}(?:leaders?|entreprise|société|groupe|association|acteur)', 'siège (?:social )?(?:est )?(?:situé )?à'],
  pointers: ['lisez', 'découvrez', 'consultez', 'retrouvez', 'regardez', 'écoutez', '(?:lire|voir) (?:aussi|également|notre)', '^[àa] (?:re)?(?:lire|voir)', 'en savoir plus', "plus d'info(?:rmation)?s", 'pour aller plus loin'],
  requests: ['téléchargez', 'essayez', 'réservez', 'commandez', 'profitez', 'demandez', 'contactez', 'recevez', 'rejoignez', 'découvrez', 'cliquez'],
  pitches: ['nous vous (?:proposons|aidons|accompagnons|offrons)', '(?:notre équipe|nos experts) (?:vous|est à votre|sont à votre)'],
  benefits: ['vous (?:propose|aide|accompagne|offre|permet)', '^chez .{3,40} nous'],
  products: ['(?:notre|nos|mon|mes) (?:\\S+ )?(?:articles?|guides?|dossiers?|tests?|comparatifs?|site|blog|podcasts?|application|offres?|services?|boutique|sélection|direct)'],
  incentives: ['gratuit\\w*', "dès (?:maintenant|aujourd'hui)", 'sans engagement', 'devis', 'code promo'],
  reader: ['vous', 'votre', 'vos'],
  publisher: ['nous', 'notre', 'nos'],
  continuations: ['vous y', 'ou', 'merci'],
  dependents: ['ces', 'cela', 'ensuite', 'mais'],
  contrasts: ['(?<=, )mais'],
  pageReferences: ['ci-dessous', 'cliqu\\w+', 'liens?', 'newsletters?', 'abonn\\S+', 'rédaction'],
  exemptions: ['déclaré', 'expliqué?e?', 'selon', 'police', 'gendarmerie', 'suicide'],
  headings: ['à propos de nous', 'qui sommes-nous', 'newsletter', "besoin d'aide", 'nous (?:choisir|contacter|soutenir)'],
  conclusions: ['conclusion', 'en résumé'],
  appendices: ['faq', 'questions fréquentes'],
  biographies: ['est (?:\\S+ ){0,3}(?:journaliste|rédact(?:eur|rice)|aut(?:eure?|rice)|correspondante?|chroniqueu(?:r|se))'],
};
