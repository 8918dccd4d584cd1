import type { Translations } from './buildPhrase';

/** What the voice says instead of blocks that it skips, for one block and for several. */
// prettier-ignore
export const BLOCK_CUES = {
  table: {
    one: { en: 'A table.', de: 'Eine Tabelle.', fr: 'Un tableau.', es: 'Una tabla.', it: 'Una tabella.', pt: 'Uma tabela.', nl: 'Een tabel.' },
    other: { en: '{count} tables.', de: '{count} Tabellen.', fr: '{count} tableaux.', es: '{count} tablas.', it: '{count} tabelle.', pt: 'Várias tabelas.', nl: '{count} tabellen.' },
  },
  list: {
    one: { en: 'A list of {rowCount} entries.', de: 'Eine Liste mit {rowCount} Einträgen.', fr: 'Une liste de {rowCount} éléments.', es: 'Una lista de {rowCount} elementos.', it: 'Un elenco di {rowCount} voci.', pt: 'Uma lista com {rowCount} itens.', nl: 'Een lijst met {rowCount} items.' },
    other: { en: '{count} lists.', de: '{count} Listen.', fr: '{count} listes.', es: '{count} listas.', it: '{count} elenchi.', pt: 'Várias listas.', nl: '{count} lijsten.' },
  },
  code: {
    one: { en: 'A block of code.', de: 'Ein Codeblock.', fr: 'Un bloc de code.', es: 'Un bloque de código.', it: 'Un blocco di codice.', pt: 'Um bloco de código.', nl: 'Een codeblok.' },
    other: { en: '{count} blocks of code.', de: '{count} Codeblöcke.', fr: '{count} blocs de code.', es: '{count} bloques de código.', it: '{count} blocchi di codice.', pt: '{count} blocos de código.', nl: '{count} codeblokken.' },
  },
  post: {
    one: { en: 'A post from {provider}.', de: 'Ein Beitrag von {provider}.', fr: 'Une publication sur {provider}.', es: 'Una publicación de {provider}.', it: 'Un post da {provider}.', pt: 'Um post do {provider}.', nl: 'Een bericht van {provider}.' },
    other: { en: '{count} posts from {provider}.', de: '{count} Beiträge von {provider}.', fr: '{count} publications sur {provider}.', es: '{count} publicaciones de {provider}.', it: '{count} post da {provider}.', pt: '{count} posts do {provider}.', nl: '{count} berichten van {provider}.' },
  },
  video: {
    one: { en: 'A video.', de: 'Ein Video.', fr: 'Une vidéo.', es: 'Un vídeo.', it: 'Un video.', pt: 'Um vídeo.', nl: 'Een video.' },
    other: { en: '{count} videos.', de: '{count} Videos.', fr: '{count} vidéos.', es: '{count} vídeos.', it: '{count} video.', pt: '{count} vídeos.', nl: '{count} video’s.' },
  },
  audio: {
    one: { en: 'A recording.', de: 'Eine Tonaufnahme.', fr: 'Un enregistrement.', es: 'Una grabación.', it: 'Una registrazione.', pt: 'Um áudio.', nl: 'Een opname.' },
    other: { en: '{count} recordings.', de: '{count} Tonaufnahmen.', fr: '{count} enregistrements.', es: '{count} grabaciones.', it: '{count} registrazioni.', pt: '{count} áudios.', nl: '{count} opnamen.' },
  },
  content: {
    one: { en: 'An embedded item.', de: 'Ein eingebetteter Inhalt.', fr: 'Un contenu intégré.', es: 'Un contenido insertado.', it: 'Un contenuto incorporato.', pt: 'Um conteúdo incorporado.', nl: 'Een ingesloten item.' },
    other: { en: '{count} embedded items.', de: '{count} eingebettete Inhalte.', fr: '{count} contenus intégrés.', es: '{count} contenidos insertados.', it: '{count} contenuti incorporati.', pt: '{count} conteúdos incorporados.', nl: '{count} ingesloten items.' },
  },
  product: {
    one: { en: 'A product.', de: 'Ein Produkt.', fr: 'Un produit.', es: 'Un producto.', it: 'Un prodotto.', pt: 'Um produto.', nl: 'Een product.' },
    other: { en: '{count} products.', de: '{count} Produkte.', fr: '{count} produits.', es: '{count} productos.', it: '{count} prodotti.', pt: '{count} produtos.', nl: '{count} producten.' },
  },
  image: {
    one: { en: 'A picture.', de: 'Ein Bild.', fr: 'Une image.', es: 'Una imagen.', it: 'Un’immagine.', pt: 'Uma imagem.', nl: 'Een afbeelding.' },
    other: { en: '{count} pictures.', de: '{count} Bilder.', fr: '{count} images.', es: '{count} imágenes.', it: '{count} immagini.', pt: 'Várias imagens.', nl: '{count} afbeeldingen.' },
  },
  chart: {
    one: { en: 'A chart.', de: 'Eine Grafik.', fr: 'Un graphique.', es: 'Un gráfico.', it: 'Un grafico.', pt: 'Um gráfico.', nl: 'Een grafiek.' },
    other: { en: '{count} charts.', de: '{count} Grafiken.', fr: '{count} graphiques.', es: '{count} gráficos.', it: '{count} grafici.', pt: '{count} gráficos.', nl: '{count} grafieken.' },
  },
  comic: {
    one: { en: 'A comic.', de: 'Ein Comic.', fr: 'Une bande dessinée.', es: 'Una viñeta.', it: 'Un fumetto.', pt: 'Um quadrinho.', nl: 'Een strip.' },
    other: { en: '{count} comics.', de: '{count} Comics.', fr: '{count} bandes dessinées.', es: '{count} viñetas.', it: '{count} fumetti.', pt: '{count} quadrinhos.', nl: '{count} strips.' },
  },
  link: {
    one: { en: 'A link.', de: 'Ein Link.', fr: 'Un lien.', es: 'Un enlace.', it: 'Un link.', pt: 'Um link.', nl: 'Een link.' },
    other: { en: '{count} links.', de: '{count} Links.', fr: '{count} liens.', es: '{count} enlaces.', it: '{count} link.', pt: '{count} links.', nl: '{count} links.' },
  },
} satisfies Record<string, Record<'one' | 'other', Translations>>;

/**
 * The counts 2, 3 and more, as they start a cue. An engine can read a leading digit as an ordinal.
 * Portuguese inflects 2 for gender, so its feminine cues have no count.
 */
export const COUNT_WORDS: Translations = {
  en: 'Two Three Several',
  de: 'Zwei Drei Mehrere',
  fr: 'Deux Trois Plusieurs',
  es: 'Dos Tres Múltiples',
  it: 'Due Tre Più',
  pt: 'Dois Três Vários',
  nl: 'Twee Drie Meerdere',
};

// prettier-ignore
export const BOUNDARY_CUES = {
  quoteStart: { en: 'Quote.', de: 'Zitat.', fr: 'Citation.', es: 'Cita.', it: 'Citazione.', pt: 'Citação.', nl: 'Citaat.' },
  quoteEnd: { en: 'End quote.', de: 'Zitat Ende.', fr: 'Fin de citation.', es: 'Fin de la cita.', it: 'Fine della citazione.', pt: 'Fim da citação.', nl: 'Einde citaat.' },
  postEnd: { en: 'End of post.', de: 'Ende des Beitrags.', fr: 'Fin de la publication.', es: 'Fin de la publicación.', it: 'Fine del post.', pt: 'Fim do post.', nl: 'Einde van het bericht.' },
} satisfies Record<string, Translations>;

// prettier-ignore
export const INTERVIEW_LABELS = {
  question: { en: 'Question', de: 'Frage', fr: 'Question', es: 'Pregunta', it: 'Domanda', pt: 'Pergunta', nl: 'Vraag' },
  answer: { en: 'Answer', de: 'Antwort', fr: 'Réponse', es: 'Respuesta', it: 'Risposta', pt: 'Resposta', nl: 'Antwoord' },
} satisfies Record<string, Translations>;
