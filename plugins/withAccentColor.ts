import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const name = 'colorAccent';

/** Android's time picker and text selection handles use the theme's accent, by default teal. */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark },
) => {
  config = withAndroidColors(config, (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name, value: light });
    return modConfig;
  });
  config = withAndroidColorsNight(config, (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name, value: dark });
    return modConfig;
  });
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    });
    return modConfig;
  });
};

export default withAccentColor;
