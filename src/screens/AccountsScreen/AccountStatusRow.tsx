import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useAccountStatus } from '../../hooks/useAccountStatus';
import { useClockText } from '../../hooks/useClockText';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { type AccountStatus, formatTimeSince } from '../../sync/describeAccount';
import type { ColorName } from '../../theme';
import type { Action, SyncAccount } from '../../types';
import { formatCount, joinMetadata } from '../../utils/formatting';
import { styles } from './AccountStatusRow.styles';

interface AccountStatusRowProps {
  account: SyncAccount;
  outboxCount: number;
  actionsByKind: Partial<Record<AccountStatus['kind'], Action>>;
}

const APPEARANCES: Record<AccountStatus['kind'], { icon: LucideIcon; color: ColorName }> = {
  ok: { icon: CircleCheck, color: 'success' },
  syncing: { icon: RefreshCw, color: 'primary' },
  authError: { icon: KeyRound, color: 'error' },
  unreachable: { icon: TriangleAlert, color: 'error' },
  offline: { icon: CloudOff, color: 'onSurface' },
  locked: { icon: CirclePause, color: 'onSurface' },
};

export function AccountStatusRow({
  account,
  outboxCount,
  actionsByKind,
}: AccountStatusRowProps): ReactNode {
  const { kind, label, detail, fraction } = useAccountStatus(account);
  useVoiceOverAnnouncement(label);
  const { icon, color } = APPEARANCES[kind];
  const action = actionsByKind[kind];
  const isOutdated = kind !== 'ok' && kind !== 'syncing';
  const metadata = useClockText(() =>
    joinMetadata(
      isOutdated && account.lastSync && `Last synced ${formatTimeSince(account.lastSync)}`,
      outboxCount > 0 && `${formatCount(outboxCount, 'change')} waiting`,
    ),
  );

  return (
    <View style={styles.row}>
      <Icon icon={icon} size={18} color={color} />
      <View role="status" aria-live="polite" style={styles.text}>
        <Text variant="label" color={color}>
          {label}
        </Text>
        {[detail, metadata].filter(Boolean).map((line) => (
          <Text key={line} variant="secondary" color="onSurfaceVariant">
            {line}
          </Text>
        ))}
        {fraction !== undefined && (
          <ProgressBar label="Stories downloaded" fraction={fraction} style={styles.progressBar} />
        )}
      </View>
      {action && <TextLink {...action} />}
    </View>
  );
}
