import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { HeadlineRow } from '../../components/HeadlineRow';
import { LiveText } from '../../components/LiveText';
import { QueryContent } from '../../components/QueryContent';
import { Section } from '../../components/Section';
import type { FilterRuleDraft } from '../../database/repositories/filterRuleRepository';
import type { FilterPreview } from '../../filters/previewCondition';
import { useFullRulePreviewQuery, useRulePreviewQuery } from '../../queries/filterRuleQueries';
import { formatArticleCount, formatDay, joinMetadata } from '../../utils/formatting';
import { styles } from './RulePreview.styles';

function describePreview(preview: FilterPreview | null): string {
  if (!preview) return 'Matching stories appear here as you type.';
  const { matchCount, testedCount, untestedCount } = preview;
  if (testedCount === 0) return 'This source has no stories to try the rule on yet.';
  const result = `Matches ${matchCount} of ${formatArticleCount(testedCount)}`;
  return joinMetadata(result, untestedCount > 0 && `checking ${untestedCount} older…`);
}

/** `rule` is null while it is invalid. */
export function RulePreview({ rule }: { rule: FilterRuleDraft | null }): ReactNode {
  const previewQuery = useRulePreviewQuery(rule);
  const isPartial = Boolean(previewQuery.data?.untestedCount);
  const fullPreviewQuery = useFullRulePreviewQuery(isPartial ? rule : null);
  const preview = fullPreviewQuery.data ?? previewQuery.data ?? null;
  const unlistedCount = preview ? preview.matchCount - preview.matches.length : 0;

  return (
    <Section title="Preview" note={unlistedCount > 0 ? `And ${unlistedCount} more` : undefined}>
      <QueryContent query={previewQuery} skeleton={null}>
        {() => (
          <Card>
            <LiveText variant="secondary" color="onSurfaceVariant" style={styles.status}>
              {describePreview(preview)}
            </LiveText>
            {preview?.matches.map(({ id, title, author, publishedAt }) => (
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
