/**
 * The phrases of one language that are evidence of a promotion, as sources of regular expressions.
 * They match whole words of a sentence in lower case, with straight apostrophes. Only `pageNotes`
 * omit a sentence by themselves: `isPromotion` says which evidence must coincide.
 */
export interface Lexicon<Phrases = string[]> {
  /** Asks the reader to subscribe, follow, comment, donate or contact the publisher. */
  appeals: Phrases;
  /** Small print: a disclosure, a disclaimer, a credit, or where the story first appeared. */
  notices: Phrases;
  /** Says how to operate the page, how it was made or how it earns, wherever in a story it stands. */
  pageNotes: Phrases;
  /** Describes an organization, as the last paragraph of its press releases does. */
  profiles: Phrases;
  /** Sends the reader to another text. */
  pointers: Phrases;
  /** A verb in the imperative that starts a call to action, but also a step of a guide. */
  requests: Phrases;
  /** The publisher describes what it does for its customers. */
  pitches: Phrases;
  /** What a pitch claims of a publisher that it names. */
  benefits: Phrases;
  /** Something that the publisher has written or sells. */
  products: Phrases;
  /** The terms and the urgency of an offer. */
  incentives: Phrases;
  /** Pronouns of the second person. */
  reader: Phrases;
  /** Pronouns of the first person plural. */
  publisher: Phrases;
  /** The start of a sentence that says more of what a promotion offers. */
  continuations: Phrases;
  /** The start of a sentence of the story that makes no sense without the one before. */
  dependents: Phrases;
  /** Starts the clause in which the author returns from a pointer to the story. */
  contrasts: Phrases;
  /** Refers to the page that the text is on. */
  pageReferences: Phrases;
  /** Marks reported speech, a public service or the notice of a release, which is always the story's. */
  exemptions: Phrases;
  /** Part of the heading of a promotional section. */
  headings: Phrases;
  /** Part of the heading of the story's last section. */
  conclusions: Phrases;
  /** Part of a heading that follows the end of the story proper. */
  appendices: Phrases;
  /** What follows the author's name in a biography. */
  biographies: Phrases;
}
