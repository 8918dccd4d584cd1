import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { AppBar } from '../AppBar';
import { IconButton } from '../IconButton';
import { SaveButton } from '../SaveButton';
import { ReaderMenu, type ReaderMenuProps } from './ReaderMenu';
import { TranslateButton } from './TranslateButton';

interface ReaderAppBarProps extends ReaderMenuProps {
  hasBackButton: boolean;
}

export function ReaderAppBar({ hasBackButton, ...menuProps }: ReaderAppBarProps): ReactNode {
  const { id, saved, title, url } = menuProps.article;
  const navigation = useNavigation();
  const { articles, shareText } = useServices();
  const { mutate: toggleSaved } = useCommand({
    mutationFn: () => articles.setSaved([id], !saved),
  });
  const { mutate: shareArticle } = useCommand({ mutationFn: () => shareText(`${title}\n${url}`) });

  return (
    <AppBar leading={hasBackButton ? undefined : null}>
      <TranslateButton article={menuProps.article} />
      <IconButton
        icon={Sparkles}
        label="Summarize"
        onPress={() => navigation.navigate('Summaries', { articleIds: [id] })}
      />
      <SaveButton isSaved={saved} onPress={toggleSaved} />
      {url !== null && <IconButton icon={Share2} label="Share" onPress={shareArticle} />}
      <ReaderMenu {...menuProps} />
    </AppBar>
  );
}
