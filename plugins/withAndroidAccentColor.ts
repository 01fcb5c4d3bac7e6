import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const COLOR_NAME = 'colorAccent';

/** Replaces AppCompat's teal in the date dialog and the text selection handles. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) => {
  for (const [withColors, value] of [
    [withAndroidColors, colors.light],
    [withAndroidColorsNight, colors.dark],
  ] as const) {
    config = withColors(config, (colorsConfig) => ({
      ...colorsConfig,
      modResults: AndroidConfig.Colors.assignColorValue(colorsConfig.modResults, {
        name: COLOR_NAME,
        value,
      }),
    }));
  }
  return withAndroidStyles(config, (stylesConfig) => ({
    ...stylesConfig,
    modResults: AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    }),
  }));
};

export default withAndroidAccentColor;
