import type { Lexicon } from './lexicon';

// prettier-ignore
export const PORTUGUESE: Lexicon = {
  appeals: [
    '(?:inscreva|cadastre|registe)-se', '(?:siga|contacte|contate|apoie)-nos', 'nos siga', '^(?:assine|subscreva)', '(?:fale|contato|contacto) conn?osco', '(?:noss[ao]s?|minha)(?: \\S+)? (?:newsletters?|boletim)', '(?:nosso|(?:siga|acesse) o|entre no|participe do) canal (?:d[oa] \\S+ )?(?:no|do) (?:telegram|whatsapp)',
    'receba .{1,80} no seu (?:e-?mail|celular|whatsapp)', 'exclusivo para assinantes', 'já é assinante', 'para continuar (?:lendo|a ler)', '(?:conte|opinião|compartilhe) .{0,60}nos comentários', 'deixe (?:um|o seu|seu|suas?) (?:comentário|dúvidas|opinião)', '(?:com)?partilhe este artigo', 'links? de afiliados?', 'faça uma doação',
  ],
  notices: ['est[ea] (?:artigo|conteúdo|texto|reportagem) foi (?:\\S+ )?(?:publicad|traduzid|produzid|patrocinad)[oa]', '^com informações d[aeo]', '^colabor(?:ou|aram)', 'não reflete,? necessariamente', 'fins informativos', 'direitos reservados'],
  pageNotes: ['clique n[ao] (?:imagem|foto|link)', '^est[ea] (?:artigo|texto|reportagem) foi publicad[oa] originalmente', 'com o (?:nosso )?cupom', 'para (?:ver|visualizar) este conteúdo'],
  profiles: ['é (?:uma?|[oa]) (?:\\S+ ){0,3}(?:líder|empresa|companhia|organização|associação)', 'com sede (?:em|n[oa])'],
  pointers: ['leia', 'veja', 'confira', 'assista', 'ouça', 'conheça', 'saiba (?:mais|como)', 'mais informações', 'para saber mais'],
  requests: ['baixe', 'descarregue', 'experimente', 'reserve', 'compre', 'solicite', 'receba', 'visite', 'acesse', 'aproveite', 'clique', 'siga'],
  pitches: ['(?:nós )?oferecemos', 'podemos (?:te )?ajud(?:ar|á-lo)', 'nossa equip[ea] (?:está|pode)'],
  benefits: ['oferece', 'ajuda você', 'pode ajudar'],
  products: ['(?:noss[ao]s?|meu|minha) (?:\\S+ )?(?:artigos?|guias?|análise|site|blog|podcast|app|aplicativo|serviços?|loja|canal)'],
  incentives: ['grátis', 'gratuit\\w+', '(?:hoje|agora) mesmo', 'sem compromisso', 'desconto'],
  reader: ['vocês?', 'te', 'teu', 'tua'],
  publisher: ['nós', 'noss[ao]s?', 'conn?osco'],
  continuations: ['lá', 'ou', 'obrigad[oa]'],
  dependents: ['ess[ea]s', 'isso', 'depois', 'mas'],
  contrasts: ['(?<=, )mas'],
  pageReferences: ['abaixo', 'clique', 'links?', 'newsletters?', 'assinantes?', 'redação'],
  exemptions: ['disse', 'afirm(?:a|ou)', 'explic(?:a|ou)', 'segundo', 'polícia', 'suicídio'],
  headings: ['sobre nós', 'quem somos', 'newsletter', 'precisa de ajuda'],
  conclusions: ['conclusão', 'considerações finais'],
  appendices: ['faq', 'perguntas frequentes'],
  biographies: ['é (?:\\S+ ){0,3}(?:jornalista|redatora?|autora?|escritora?|repórter|colunista|professora?)'],
};
