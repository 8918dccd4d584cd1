import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useSetting } from '../../hooks/useSetting';
import { UNKNOWN_SERVER_URL } from '../../stores/settingsStore';
import { Dialog } from '../Dialog';

/** Reports unreadable settings at each launch, until the user has chosen a server again. */
export function SettingsResetDialog(): ReactNode {
  const navigation = useNavigation();
  const [serverUrl] = useSetting('serverUrl');
  const [retentionDays] = useSetting('retentionDays');
  const [isOpen, setIsOpen] = useState(serverUrl === UNKNOWN_SERVER_URL);
  if (!isOpen) return null;

  const retentionNote =
    retentionDays === null ? ' Stories are now kept forever; you can change that in Storage.' : '';

  function openServerSettings(): void {
    setIsOpen(false);
    navigation.navigate('ServerSettings');
  }

  return (
    <Dialog
      title="Your settings were reset"
      message={`Earshot couldn’t read them. Your library is safe.${retentionNote} Full text and online voices are off until you choose a server.`}
      confirmLabel="Choose server"
      onConfirm={openServerSettings}
      onClose={() => setIsOpen(false)}
    />
  );
}
