import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ServiceArtwork } from '../../components/ServiceArtwork';
import { useServices } from '../../hooks/useServices';
import { useUnlockedAccounts } from '../../hooks/useUnlockedAccounts';
import { useAccountsQuery, usePendingSubscriptionQuery } from '../../queries/accountQueries';
import { useCommand } from '../../queries/useCommand';
import { describeLogin } from '../../sync/describeAccount';
import { SERVICES } from '../../sync/serviceTypes';
import type { Feed } from '../../types';
import { FeedAccountRow } from './FeedAccountRow';

/** Names the account that syncs `feed`, or offers those that could. Empty without either. */
export function FeedAccountSection({ feed }: { feed: Feed }): ReactNode {
  const { sync } = useServices();
  const { data: pendingSubscription } = usePendingSubscriptionQuery(feed.id);
  const ownerId = feed.accountId ?? pendingSubscription?.accountId;
  const owner = useAccountsQuery().data?.find(({ id }) => id === ownerId);
  const candidates = useUnlockedAccounts().filter(
    ({ type }) => SERVICES[type].canEditSubscriptions,
  );
  const addition = useCommand({
    mutationFn: (accountId: number) => sync.addFeedToAccount(feed.id, accountId),
  });

  if (owner) {
    return (
      <Section title="Sync">
        <Card>
          <FeedAccountRow account={owner} isPending={feed.accountId === null} />
        </Card>
      </Section>
    );
  }
  if (candidates.length === 0) return null;

  return (
    <Section title="Sync" note="This source is on this device only.">
      <Card>
        {candidates.map((account) => (
          <ListRow
            key={account.id}
            leading={<ServiceArtwork type={account.type} />}
            title={`Add to ${SERVICES[account.type].name}`}
            subtitle={describeLogin(account)}
            trailing={<Icon icon={Plus} size={18} color="primary" />}
            onPress={() => addition.mutate(account.id)}
          />
        ))}
      </Card>
    </Section>
  );
}
