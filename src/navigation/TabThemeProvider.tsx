import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { TabThemeContext, useColors } from '../theme/themeContext';

/** Keeps a tab's palette until the tab is selected, so that a theme change renders only one tab. */
export function TabThemeProvider({ children }: PropsWithChildren): ReactNode {
  const appColors = useColors();
  const [tabColors, setTabColors] = useState(appColors);
  const { key } = useRoute();
  // A selected tab is unfocused under a stack screen, yet visible during the back gesture.
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  // Unlike `isSelected`, this changes in the same render that shows the tab.
  const isFocused = useIsFocused();
  if ((isFocused || isSelected) && tabColors !== appColors) setTabColors(appColors);

  return <TabThemeContext value={tabColors}>{children}</TabThemeContext>;
}
