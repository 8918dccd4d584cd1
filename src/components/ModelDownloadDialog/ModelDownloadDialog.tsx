import type { ReactNode } from 'react';
import { formatLanguagePair, type LanguagePair } from '../../translation/languages';
import { Dialog } from '../Dialog';

interface ModelDownloadDialogProps {
  languages: LanguagePair;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks for consent to download a translation model. It closes at once, as that can take minutes. */
export function ModelDownloadDialog({
  languages,
  onConfirm,
  onClose,
}: ModelDownloadDialogProps): ReactNode {
  return (
    <Dialog
      title={`Download ${formatLanguagePair(languages)}?`}
      message="Your device needs this language model, a one-time download of 30 MB or more. After that it translates even when you’re offline."
      confirmLabel="Download"
      onConfirm={() => {
        onClose();
        onConfirm();
      }}
      onClose={onClose}
    />
  );
}
