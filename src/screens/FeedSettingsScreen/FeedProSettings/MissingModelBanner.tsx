import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../../components/Banner';
import { ModelDownloadDialog } from '../../../components/ModelDownloadDialog';
import { useIsProUnlocked } from '../../../hooks/useIsProUnlocked';
import { useServices } from '../../../hooks/useServices';
import { useTranslationSettings } from '../../../hooks/useTranslationSettings';
import { useMissingModelQuery } from '../../../queries/translationQueries';
import { useCommand } from '../../../queries/useCommand';
import { formatLanguagePair } from '../../../translation/languages';

/** Offers the model that whole-feed translation is waiting for, if there is one. */
export function MissingModelBanner({ feedId }: { feedId: number }): ReactNode {
  const { notices, translation } = useServices();
  const isProUnlocked = useIsProUnlocked();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { data: languages, refetch } = useMissingModelQuery(feedId, useTranslationSettings());
  const download = useCommand({
    mutationFn: translation.downloadModel,
    async onSuccess() {
      translation.translateFeeds().catch(notices.showError);
      await refetch();
    },
  });

  if (!languages || !isProUnlocked) return null;
  const title = formatLanguagePair(languages);
  if (download.isPending) return <Banner icon={Download} title={title} detail="Downloading…" />;
  return (
    <>
      <Banner
        icon={Download}
        title={title}
        detail="Translation starts once this language is downloaded."
        action={{ label: 'Get it', onPress: () => setIsDialogOpen(true) }}
      />
      {isDialogOpen && (
        <ModelDownloadDialog
          languages={languages}
          onConfirm={() => download.mutate(languages)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
