const { name, slug, scheme, version, orientation, userInterfaceStyle } =
  require('../app.json').expo;

// The development build is made from the root config. The same slug and scheme let it open this entry.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
