import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Badge } from '../Badge';
import { ListRow } from '../ListRow';
import type { RowLayoutProps } from '../RowLayout';

/** Replaces a PRO control on the free tier. It opens the PRO screen. */
export function LockedRow(layoutProps: Omit<RowLayoutProps, 'trailing'>): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      {...layoutProps}
      trailing={<Badge value="PRO" />}
      onPress={() => navigation.navigate('Pro')}
    />
  );
}
