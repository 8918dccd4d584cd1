import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { HeadlineRow } from '../../components/HeadlineRow';
import { QueryContent } from '../../components/QueryContent';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { FilterRuleDraft } from '../../database/repositories/filterRuleRepository';
import type { FilterPreview } from '../../filters/previewCondition';
import { useRulePreviewQuery } from '../../queries/filterRuleQueries';
import { formatCount, formatDay, joinMetadata } from '../../utils/formatting';
import { styles } from './RulePreview.styles';

const MAX_LISTED_MATCH_COUNT = 20;

function describePreview(preview: FilterPreview | null): string {
  if (!preview) return 'Matching stories appear here as you type.';
  if (preview.testedCount === 0) return 'This feed has no stories to try the rule on yet.';
  const testedArticles = formatCount(preview.testedCount, 'recent story', 'recent stories');
  return `Matches ${preview.matches.length} of ${testedArticles}`;
}

/** `rule` is null while it is invalid. */
export function RulePreview({ rule }: { rule: FilterRuleDraft | null }): ReactNode {
  const previewQuery = useRulePreviewQuery(rule);
  const matches = previewQuery.data?.matches ?? [];
  const unlistedCount = matches.length - MAX_LISTED_MATCH_COUNT;

  return (
    <Section title="Preview" note={unlistedCount > 0 ? `And ${unlistedCount} more` : undefined}>
      <QueryContent query={previewQuery} skeleton={null}>
        {(preview) => (
          <Card>
            <Text
              variant="secondary"
              color="onSurfaceVariant"
              aria-live="polite"
              style={styles.status}
            >
              {describePreview(preview)}
            </Text>
            {matches.slice(0, MAX_LISTED_MATCH_COUNT).map(({ id, title, author, publishedAt }) => (
              <HeadlineRow
                key={id}
                title={title}
                metadata={joinMetadata(author, formatDay(publishedAt))}
              />
            ))}
          </Card>
        )}
      </QueryContent>
    </Section>
  );
}
