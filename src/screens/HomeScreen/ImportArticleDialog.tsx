import type { ReactNode } from 'react';
import { PromptDialog } from '../../components/PromptDialog';
import { useServices } from '../../hooks/useServices';

interface ImportArticleDialogProps {
  onImport: (articleId: number) => void;
  onClose: () => void;
}

export function ImportArticleDialog({ onImport, onClose }: ImportArticleDialogProps): ReactNode {
  const { imports } = useServices();
  return (
    <PromptDialog
      title="Import a story"
      message="Earshot saves the story and adds it to your Playlist. You can also share a link to Earshot from your browser."
      fieldLabel="Story URL"
      fieldType="url"
      confirmLabel="Import"
      onSubmit={(input) => imports.importArticle(input).then(onImport)}
      onClose={onClose}
    />
  );
}
