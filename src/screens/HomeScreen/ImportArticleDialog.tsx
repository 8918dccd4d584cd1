import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { PromptDialog } from '../../components/PromptDialog';
import { useServices } from '../../hooks/useServices';

interface ImportArticleDialogProps {
  onImport: (articleId: number) => void;
  onClose: () => void;
}

export function ImportArticleDialog({ onImport, onClose }: ImportArticleDialogProps): ReactNode {
  const { imports } = useServices();
  const { mutateAsync: importArticle } = useMutation({
    mutationFn: imports.importArticle,
    meta: { rendersError: true },
  });

  /** A callback that is passed to the call does not run once the dialog has been cancelled. */
  async function submitUrl(input: string): Promise<void> {
    await importArticle(input, { onSuccess: (articleId) => onImport(articleId) });
  }

  return (
    <PromptDialog
      title="Import an article"
      message="Earshot saves the story and adds it to your Playlist. You can also share a link to Earshot from your browser."
      fieldLabel="Article URL"
      fieldType="url"
      confirmLabel="Import"
      onSubmit={submitUrl}
      onClose={onClose}
    />
  );
}
