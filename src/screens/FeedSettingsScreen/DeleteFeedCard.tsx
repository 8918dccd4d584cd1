import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { Card } from '../../components/Card';
import { DeleteFeedsDialog } from '../../components/DeleteFeedsDialog';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { Feed } from '../../types';

interface DeleteFeedCardProps {
  feed: Feed;
  onDeleted: () => void;
}

export function DeleteFeedCard({ feed, onDeleted }: DeleteFeedCardProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Card>
        <ListRow
          title="Delete source"
          titleColor="error"
          leading={<Icon icon={Trash} size={20} color="error" />}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && (
        <DeleteFeedsDialog
          feeds={[feed]}
          onDeleted={onDeleted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
