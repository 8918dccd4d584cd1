import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Section } from '../../components/Section';
import { useSummariesQuery } from '../../queries/summaryQueries';
import type { Summary } from '../../types';
import { SummaryRow } from './SummaryRow';

interface SummaryGroupProps {
  title: string;
  note?: string;
  rows: Summary[];
}

function SummaryGroup({ rows, ...sectionProps }: SummaryGroupProps): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Section {...sectionProps}>
      <Card>
        {rows.map((summary) => (
          <SummaryRow key={summary.id} summary={summary} />
        ))}
      </Card>
    </Section>
  );
}

export function SummaryList(): ReactNode {
  const query = useSummariesQuery();
  return (
    <QueryContent query={query}>
      {(rows) =>
        rows.length === 0 ? (
          <EmptyState
            icon={Bookmark}
            title="No summaries yet"
            message="The ones you save stay here to read or hear again."
          />
        ) : (
          <>
            <SummaryGroup
              title="Not saved"
              note="Your ten most recent stay here. Save one to keep it."
              rows={rows.filter(({ saved }) => !saved)}
            />
            <SummaryGroup title="Saved" rows={rows.filter(({ saved }) => saved)} />
          </>
        )
      }
    </QueryContent>
  );
}
