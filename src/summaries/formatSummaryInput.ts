import { truncateText } from '../utils/truncateText';

export interface SourceText {
  sourceName: string;
  title: string;
  body: string;
}

const ARTICLE_SEPARATOR = '\n\n---\n\n';
/** Keeps a request for `MAX_SUMMARY_ARTICLE_COUNT` articles within the server's body limit. */
const MAX_BATCH_BODY_LENGTH = 40_000;

/** Builds the `text` of POST /summarize. The server fits it to the model's context window. */
export function formatSummaryInput(texts: SourceText[]): string {
  const maxBodyLength = texts.length > 1 ? MAX_BATCH_BODY_LENGTH : Infinity;
  return texts
    .map(
      ({ sourceName, title, body }) =>
        `Source: ${sourceName}\nTitle: ${title}\n\n${truncateText(body, maxBodyLength)}`,
    )
    .join(ARTICLE_SEPARATOR);
}
