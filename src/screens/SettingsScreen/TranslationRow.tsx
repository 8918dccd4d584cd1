import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useTranslationSettings } from '../../hooks/useTranslationSettings';
import { joinMetadata } from '../../utils/formatting';
import { getLanguageName } from '../../utils/locales';

/** The Settings row that opens Translation. */
export function TranslationRow(): ReactNode {
  const navigation = useNavigation();
  const { mode, targetLanguage } = useTranslationSettings();
  return (
    <ListRow
      icon={Languages}
      title="Translation"
      subtitle={joinMetadata(
        mode === 'device' ? 'On device' : 'Online',
        getLanguageName(targetLanguage),
      )}
      onPress={() => navigation.navigate('TranslationSettings')}
    />
  );
}
