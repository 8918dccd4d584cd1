import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LiveText } from '../../components/LiveText';
import { RowLayout } from '../../components/RowLayout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { getFeedErrorMessage } from '../../feeds/feedError';
import { type ImportReport, summarizeImport } from '../../feeds/importOpml';
import { formatCount } from '../../utils/formatting';

interface OpmlReportProps {
  report: ImportReport;
  onChooseFile: () => void;
}

export function OpmlReport({ report, onChooseFile }: OpmlReportProps): ReactNode {
  const navigation = useNavigation();
  const pendingFeeds = report.addedFeeds.flatMap(({ title, errorCode }) =>
    errorCode ? { title, message: getFeedErrorMessage(errorCode) } : [],
  );
  return (
    <>
      <Card layout="padded">
        <LiveText isAlert variant="sheetTitle" role="heading">
          {summarizeImport(report)}
        </LiveText>
        {report.skippedCount > 0 && (
          <Text variant="secondary" color="onSurfaceVariant">
            Skipped sources were already in your library or repeated in the file.
          </Text>
        )}
        {pendingFeeds.length > 0 && (
          <Text variant="secondary" color="onSurfaceVariant">
            {formatCount(pendingFeeds.length, 'added source')} couldn’t be loaded yet. Earshot tries
            again at the next refresh.
          </Text>
        )}
        <Button label="Done" onPress={() => navigation.goBack()} />
        <Button variant="text" label="Import another file" onPress={onChooseFile} />
      </Card>
      <FailureSection title="Not added" failures={report.errors} />
      <FailureSection title="Added, but not loaded yet" failures={pendingFeeds} />
    </>
  );
}

interface FailureSectionProps {
  title: string;
  failures: ImportReport['errors'];
}

function FailureSection({ title, failures }: FailureSectionProps): ReactNode {
  if (failures.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {failures.map((failure, index) => (
          <RowLayout
            key={index}
            title={failure.title}
            subtitle={failure.message}
            subtitleColor="error"
          />
        ))}
      </Card>
    </Section>
  );
}
