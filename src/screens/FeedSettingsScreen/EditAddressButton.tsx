import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { PromptDialog } from '../../components/PromptDialog';
import { useServices } from '../../hooks/useServices';
import type { Feed } from '../../types';
import { removeLogins } from '../../utils/urlLogins';
import { NewAddressSheet } from './NewAddressSheet';

export function EditAddressButton({ feed }: { feed: Feed }): ReactNode {
  const { feeds } = useServices();
  const [isEditing, setIsEditing] = useState(false);
  const [newAddress, setNewAddress] = useState<string | null>(null);
  const publicUrl = removeLogins(feed.url);

  /** Checks the address first, so that a mistake is shown beside the text that has it. */
  async function previewAddress(input: string): Promise<void> {
    const address = input.trim() === publicUrl ? feed.url : input;
    await feeds.previewFeed(address);
    setNewAddress(address);
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label="Edit address"
        color="onSurfaceVariant"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <PromptDialog
          title="Edit address"
          fieldLabel="Address"
          fieldType="url"
          initialValue={publicUrl}
          confirmLabel="Preview"
          onSubmit={previewAddress}
          onClose={() => setIsEditing(false)}
        />
      )}
      {!isEditing && newAddress !== null && (
        <NewAddressSheet
          feedId={feed.id}
          address={newAddress}
          onClose={() => setNewAddress(null)}
        />
      )}
    </>
  );
}
