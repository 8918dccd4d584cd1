import type { Lexicon } from './lexicon';

// prettier-ignore
export const PORTUGUESE: Lexicon = {
  appeals: [
    'inscreva-se', '(?:siga|contacte|contate|apoie)-nos', 'nos siga', '^(?:assine|subscreva) (?:já|agora|aqui)', '(?:fale|contato|contacto) conn?osco', '(?:noss[ao]s?|minha)(?: \\S+)? (?:newsletters?|boletim)', '(?:nosso|(?:siga|acesse) o|entre no|participe do) canal (?:d[oa] \\S+ )?(?:no|do) (?:telegram|whatsapp)',
    'receba .{1,80} no seu (?:e-?mail|celular|whatsapp)', 'exclusivo para assinantes', 'já é assinante', 'para continuar (?:lendo|a ler)', '(?:conte|opinião|compartilhe) .{0,60}nos comentários', 'deixe (?:um|o seu|seu|suas?) (?:comentário|dúvidas|opinião)', '(?:com)?partilhe este artigo', 'links? de afiliados?', 'faça uma doação',
  ],
  notices: ['est[ea] (?:artigo|conteúdo|texto|reportagem) foi (?:\\S+ )?(?:publicad|traduzid|produzid|patrocinad)[oa]', '^com informações d[aeo]', '^colabor(?:ou|aram)', 'não reflete,? necessariamente', 'fins informativos', 'direitos reservados'],
  pageNotes: ['clique n[ao] (?:imagem|foto|link)', '^est[ea] (?:artigo|texto|reportagem) foi publicad[oa] originalmente', 'com o (?:nosso )?cupom', 'para (?:ver|visualizar) este conteúdo'],
  pointers: ['leia', 'veja', 'confira', 'assista', 'ouça', 'conheça', 'saiba (?:mais|como)', 'mais informações', 'para saber mais'],
  details: ['mais', 'também', 'aqui'],
  requests: ['baixe', 'descarregue', 'experimente', 'reserve', 'compre', 'solicite', 'receba', 'visite', 'acesse', 'aproveite', 'clique', 'siga'],
  pitches: ['(?:nós )?oferecemos', 'podemos (?:te )?ajud(?:ar|á-lo)', 'nossa equip[ea] (?:está|pode)'],
  benefits: ['oferece', 'ajuda você', 'pode ajudar'],
  products: ['(?:noss[ao]s?|meu|minha) (?:\\S+ )?(?:artigos?|guias?|análise|site|blog|podcast|app|aplicativo|serviços?|loja|canal)'],
  incentives: ['grátis', 'gratuit\\w+', '(?:hoje|agora) mesmo', 'sem compromisso', 'desconto'],
  reader: ['vocês?', 'te', 'teu', 'tua'],
  publisher: ['nós', 'noss[ao]s?', 'conn?osco'],
  continuations: ['lá', 'ou', 'obrigad[oa]'],
  dependents: ['ess[ea]s', 'isso', 'depois', 'mas'],
  exemptions: ['disse', 'afirm(?:a|ou)', 'explic(?:a|ou)', 'segundo', 'polícia', 'suicídio', '(?<=, )mas'],
  headings: ['sobre nós', 'quem somos', 'newsletter', 'precisa de ajuda'],
  appendices: ['faq', 'perguntas frequentes'],
  biographies: ['é (?:\\S+ ){0,3}(?:jornalista|redatora?|autora?|escritora?|repórter|colunista)'],
};
