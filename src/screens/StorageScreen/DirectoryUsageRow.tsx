import { useQuery } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Trash from 'lucide-react-native/icons/trash';
import prettyBytes from 'pretty-bytes';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { RowLayout } from '../../components/RowLayout';
import type { DirectoryName } from '../../core/fileStore';
import { useServices } from '../../hooks/useServices';

interface DirectoryUsageRowProps {
  icon: LucideIcon;
  title: string;
  directory: DirectoryName;
  onClear: () => Promise<void>;
}

export function DirectoryUsageRow({
  icon,
  title,
  directory,
  onClear,
}: DirectoryUsageRowProps): ReactNode {
  const { fileStore } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: byteCount = 0, refetch } = useQuery({
    queryKey: ['files', directory],
    queryFn: () => fileStore.listFiles(directory),
    select: (files) => files.reduce((sum, file) => sum + file.byteCount, 0),
  });
  const clearLabel = `Clear ${title.toLowerCase()}`;

  return (
    <>
      <RowLayout
        icon={icon}
        title={title}
        subtitle={byteCount > 0 ? prettyBytes(byteCount) : 'None'}
        trailing={
          byteCount > 0 && (
            <IconButton
              icon={Trash}
              label={clearLabel}
              color="onSurfaceVariant"
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={`${clearLabel}?`}
          message={`This frees ${prettyBytes(byteCount)}. You may need a connection to get the files back.`}
          confirmLabel="Clear"
          onConfirm={() => onClear().then(() => refetch())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
