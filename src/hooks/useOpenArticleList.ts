import { useNavigation } from '@react-navigation/native';
import type { ArticleFilter } from '../database/repositories/articleRepository';

/** Returns a function that goes to Home and replaces its filter. */
export function useOpenArticleList(): (filter: ArticleFilter) => void {
  const navigation = useNavigation();
  return (filter) =>
    navigation.navigate('Tabs', { screen: 'Home', params: { filter } }, { pop: true });
}
