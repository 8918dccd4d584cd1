import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ArticleDetail } from '../../database/repositories/articleRepository';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { formatLanguagePair } from '../../translation/languages';
import { getLanguageName } from '../../utils/locales';
import { IconButton } from '../IconButton';
import { ModelDownloadDialog } from '../ModelDownloadDialog';
import { Spinner } from '../Spinner';
import { styles } from './TranslateButton.styles';

/** Switches an article between its translation and its original. */
export function TranslateButton({ article }: { article: ArticleDetail }): ReactNode {
  const navigation = useNavigation();
  const { notices, translation } = useServices();
  const { mutate: showOriginal } = useCommand({
    mutationFn: () => translation.showOriginal(article.id),
  });
  const request = useCommand({
    mutationFn: () => translation.showTranslation(article.id),
    onSuccess({ status, languages }) {
      if (status !== 'sameLanguage') return;
      notices.showNotice(`Already in ${getLanguageName(languages.target)}`, {
        label: 'Change language',
        onPress: () => navigation.navigate('TranslationSettings'),
      });
    },
  });
  const download = useCommand({
    mutationFn: translation.downloadModel,
    onMutate: (languages) => notices.showNotice(`Downloading ${formatLanguagePair(languages)}…`),
    onSuccess(isDownloaded) {
      if (isDownloaded) request.mutate();
    },
  });

  if (request.isPending || download.isPending) {
    return (
      <View style={styles.spinner}>
        <Spinner label={download.isPending ? 'Downloading the language model' : 'Translating'} />
      </View>
    );
  }
  if (article.content.translationActive) {
    return (
      <IconButton icon={Languages} label="Show original" color="primary" onPress={showOriginal} />
    );
  }
  const result = request.data;
  return (
    <>
      <IconButton icon={Languages} label="Translate" onPress={request.mutate} />
      {result?.status === 'modelMissing' && (
        <ModelDownloadDialog
          languages={result.languages}
          onConfirm={() => download.mutate(result.languages)}
          onClose={request.reset}
        />
      )}
    </>
  );
}
