import Layers from 'lucide-react-native/icons/layers';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { RowLayout, type RowLayoutProps } from '../../components/RowLayout';
import { useArticleQuery } from '../../queries/articleQueries';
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
  const { data: firstArticle } = useArticleQuery(articleIds[0]);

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
