import type { LucideIcon } from 'lucide-react-native';
import prettyBytes from 'pretty-bytes';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { RowLayout } from '../../components/RowLayout';
import { Text } from '../../components/Text';

interface DirectoryUsageRowProps {
  icon: LucideIcon;
  title: string;
  byteCount: number;
  consequence?: string;
  onClear: () => Promise<unknown>;
}

export function DirectoryUsageRow({
  byteCount,
  consequence = 'You may need a connection to get the files back.',
  onClear,
  ...row
}: DirectoryUsageRowProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  if (byteCount === 0) return <RowLayout {...row} subtitle="None" />;

  return (
    <>
      <ListRow
        {...row}
        subtitle={prettyBytes(byteCount)}
        trailing={
          <Text variant="label" color="primary">
            Clear
          </Text>
        }
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Clear ${row.title.toLowerCase()}?`}
          message={`This frees ${prettyBytes(byteCount)}. ${consequence}`}
          confirmLabel="Clear"
          onConfirm={onClear}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
