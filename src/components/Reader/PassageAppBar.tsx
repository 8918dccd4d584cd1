import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Speech from 'lucide-react-native/icons/speech';
import type { ReactNode } from 'react';
import { getPassageText } from '../../articles/passages';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import type { Article } from '../../types';
import { SelectionBar } from '../SelectionBar';
import type { PassageSelection } from './usePassageSelection';

interface PassageAppBarProps {
  article: Article;
  selection: PassageSelection;
  onClose: () => void;
}

/** Replaces the Reader's app bar while sentences are selected. */
export function PassageAppBar({ article, selection, onClose }: PassageAppBarProps): ReactNode {
  const navigation = useNavigation();
  const { notices, shareText } = useServices();
  const passage = getPassageText(selection.sentences, selection.narration.document.blocks);
  const sentences = selection.sentences.flatMap(({ text, isCue }) => (isCue ? [] : text));
  const { language } = selection.narration;
  const { mutate: copyPassage } = useCommand({
    mutationFn: () => setStringAsync(passage),
    onSuccess() {
      notices.showNotice('Copied');
      onClose();
    },
  });
  const { mutate: sharePassage } = useCommand({
    mutationFn: () => shareText(`“${passage}”\n${article.url ?? article.title}`),
  });

  return (
    <SelectionBar
      selectedCount={sentences.length}
      actions={[
        {
          label: 'Summarize',
          icon: Sparkles,
          onPress: () => navigation.navigate('Summaries', { articleIds: [article.id], passage }),
        },
        {
          label: 'Fix pronunciation',
          icon: Speech,
          onPress: () =>
            navigation.navigate('PronunciationForm', { selection: { sentences, language } }),
        },
        { label: 'Copy', icon: Copy, onPress: copyPassage },
        { label: 'Share', icon: Share2, onPress: sharePassage },
      ]}
      onClose={onClose}
    />
  );
}
