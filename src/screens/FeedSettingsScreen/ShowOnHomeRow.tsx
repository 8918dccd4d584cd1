import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import type { Feed } from '../../types';

export function ShowOnHomeRow({ feed }: { feed: Feed }): ReactNode {
  const { feeds } = useServices();
  const { mutate: setShowsOnHome } = useCommand({
    mutationFn: (showsOnHome: boolean) => feeds.setShowsOnHome(feed.id, showsOnHome),
  });

  return (
    <SwitchRow
      icon={Newspaper}
      title="Show on Home"
      subtitle={feed.showsOnHome ? 'And in Play all' : 'Its stories are in Sources'}
      value={feed.showsOnHome}
      onChange={setShowsOnHome}
    />
  );
}
