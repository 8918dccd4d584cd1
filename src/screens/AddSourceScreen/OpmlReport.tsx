import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RowLayout } from '../../components/RowLayout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { type ImportReport, summarizeImport } from '../../feeds/importOpml';
import { formatCount } from '../../utils/formatting';

interface OpmlReportProps {
  report: ImportReport;
  onChooseFile: () => void;
}

export function OpmlReport({ report, onChooseFile }: OpmlReportProps): ReactNode {
  const navigation = useNavigation();
  const pendingCount = report.addedFeeds.filter((feed) => feed.errorCode).length;
  return (
    <>
      <Card layout="padded">
        <Text variant="sheetTitle" role="heading" aria-live="polite">
          {summarizeImport(report)}
        </Text>
        {report.skippedCount > 0 && (
          <Text variant="secondary" color="onSurfaceVariant">
            Skipped sources were already in your library or repeated in the file.
          </Text>
        )}
        {pendingCount > 0 && (
          <Text variant="secondary" color="onSurfaceVariant">
            {formatCount(pendingCount, 'added source')} couldn’t be loaded yet. Earshot tries again
            at the next refresh.
          </Text>
        )}
        <Button label="Done" onPress={() => navigation.goBack()} />
        <Button variant="text" label="Import another file" onPress={onChooseFile} />
      </Card>
      {report.errors.length > 0 && (
        <Section title="Not added">
          <Card>
            {report.errors.map(({ title, message }, index) => (
              <RowLayout key={index} title={title} subtitle={message} subtitleColor="error" />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
