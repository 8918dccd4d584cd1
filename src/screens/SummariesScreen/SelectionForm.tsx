import Layers from 'lucide-react-native/icons/layers';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { RowLayout, type RowLayoutProps } from '../../components/RowLayout';
import { getArticle } from '../../database/repositories/articleRepository';
import { articles } from '../../database/schema';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { formatSummaryTitle, type SummarySubject } from '../../summaries/loadSummarySource';
import { GenerationControls } from './GenerationControls';

function describeScope({ scope, articleIds, passage }: SummarySubject): RowLayoutProps {
  if (passage) return { icon: Quote, title: 'Selected passage' };
  if (scope === 'single') return { icon: Newspaper, title: 'One story' };
  return { icon: Layers, title: `${articleIds.length} selected stories` };
}

/** Summarizes what was selected on Home or in the Reader. */
export function SelectionForm({ articleIds, passage }: Omit<SummarySubject, 'scope'>): ReactNode {
  const subject: SummarySubject = {
    scope: articleIds.length > 1 ? 'batch' : 'single',
    articleIds,
    passage,
  };
  const [firstId] = articleIds;
  const { data: firstArticle } = useDatabaseQuery({
    key: ['firstSelectedArticle', firstId],
    tables: [articles],
    query: async (database) => (firstId === undefined ? null : getArticle(database, firstId)),
  });

  return (
    <>
      <Card>
        <RowLayout
          {...describeScope(subject)}
          subtitle={firstArticle ? formatSummaryTitle(subject, firstArticle.title) : undefined}
        />
      </Card>
      <GenerationControls subject={subject} />
    </>
  );
}
