import type { Lexicon } from './lexicon';

// prettier-ignore
export const DUTCH: Lexicon = {
  appeals: [
    '(?:volg|steun|mail|bel|tip) ons', 'abonneer (?:je|u)', '(?:schrijf|meld) (?:je|u) .{0,30}(?:in|aan) voor', 'neem .{0,30}contact (?:met ons )?op(?! met (?!ons|onze|mij|de redactie))', '(?:onze|ons|mijn)(?: \\S+){0,2} (?:nieuwsbrief|whatsapp-?kanaal)', 'word (?:nu )?(?:lid|abonnee|donateur)',
    'ontvang .{1,80} in (?:je|uw) (?:inbox|mailbox)', 'al abonnee', 'om verder te lezen', 'laat .{0,60}in de (?:reacties|comments)', 'laat een reactie achter', 'deel dit (?:artikel|bericht)', 'affiliate.?links?', 'doneer', 'cookies (?:te )?accepteren',
  ],
  notices: ['dit (?:artikel|verhaal|bericht) (?:verscheen|is|werd|kwam) .{0,60}(?:eerder|eerst|oorspronkelijk|gesponsord|vertaald|samenwerking)', '^met medewerking van', 'geen rechten worden ontleend', 'rechten voorbehouden'],
  pageNotes: ['klik op de (?:foto|afbeelding|link)', '^dit artikel verscheen (?:eerder|eerst)', 'met (?:de|onze) kortingscode', '(?:tekst|artikel) gaat (?:verder|door) onder', '^lees verder onder'],
  profiles: ['is (?:een|de|het) (?:\\S+ ){0,3}\\S*(?:bedrijf|leverancier|organisatie|marktleider|vereniging)', 'hoofdkantoor in'],
  pointers: ['^(?:lees|bekijk|ontdek|luister|beluister|check)', '(?:lees|vind|zie) je', '(?:leest|vindt) u', 'meer (?:informatie|weten|lezen)'],
  requests: ['^(?:download|probeer|boek|bestel|koop|vraag|ontvang|bezoek|ontdek|volg|klik)'],
  pitches: ['(?:wij|we) (?:helpen|bieden|adviseren) (?:je|jou|u)', 'ons team (?:helpt|staat)'],
  benefits: ['(?:helpt|biedt) (?:je|jou|u)', '^bij .{3,40} (?:we|wij)'],
  products: ['(?:onze|ons|mijn|dit|deze) (?:\\S+ )?(?:artikel(?:en)?|gids|review|dossier|website|(?:live)?blog|podcast|app|diensten|webshop)'],
  incentives: ['gratis', 'vandaag nog', 'vrijblijvend\\w*', 'korting', 'offerte'],
  reader: ['je', 'jij', 'jouw?', 'uw?', 'jullie'],
  publisher: ['wij', 'we', 'ons', 'onze'],
  continuations: ['daar(?:in)?', 'of', 'bedankt'],
  dependents: ['deze', 'dit', 'daarna', 'maar'],
  contrasts: ['(?<=, )maar'],
  pageReferences: ['hieronder', 'klik\\w*', 'link', 'nieuwsbrief', 'abonn\\w+', 'redactie'],
  exemptions: ['zei', 'zegt', 'aldus', 'volgens', 'politie', 'zelfmoord\\w*', 'zelfdoding'],
  headings: ['over ons', 'nieuwsbrief', 'hulp nodig', 'meer weten'],
  conclusions: ['conclusie', 'tot slot'],
  appendices: ['faq', 'veelgestelde vragen'],
  biographies: ['is (?:\\S+ ){0,3}\\S*(?:journalist|redacteur|auteur|schrij(?:ver|fster)|verslaggever|correspondent|columnist)', 'schrijft (?:over|voor)'],
};
