import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';
import { useStyles } from './Screen.styles';

interface ScreenProps extends PropsWithChildren {
  /** For a screen whose own bottom bar extends behind the home indicator. */
  hasBottomBar?: boolean;
}

const EDGES_ABOVE_BAR: Edge[] = ['top', 'left', 'right'];

/** The root of every screen: its background, safe areas and keyboard avoidance. */
export function Screen({ children, hasBottomBar = false }: ScreenProps): ReactNode {
  const styles = useStyles();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView
        edges={isTab || hasBottomBar ? EDGES_ABOVE_BAR : undefined}
        style={styles.screen}
      >
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
