import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { Progress } from '../../feeds/progressStore';

export function OpmlProgress({ progress }: { progress: Progress }): ReactNode {
  const { completedCount, totalCount } = progress;
  return (
    <Card layout="padded">
      <Text variant="sheetTitle" role="heading">
        Importing…
      </Text>
      <ProgressBar label="Importing sources" fraction={completedCount / totalCount} />
      <Text variant="numeric" color="onSurfaceVariant">
        {completedCount} of {totalCount}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant">
        You can leave this screen. Stories appear in Home as they arrive.
      </Text>
    </Card>
  );
}
