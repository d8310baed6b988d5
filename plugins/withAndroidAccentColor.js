const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Draws Android's date dialog and text selection in primaryColor, in place of the default teal. */
module.exports = function withAndroidAccentColor(config) {
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return stylesConfig;
  });
};
