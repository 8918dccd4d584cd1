import type { ReactNode } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../../theme';

/** Pull to refresh in the theme's colours. On Android `props` include the scroll view as a child. */
export function RefreshControl(props: RefreshControlProps): ReactNode {
  const colors = useColors();
  return (
    <NativeRefreshControl
      {...props}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  );
}
