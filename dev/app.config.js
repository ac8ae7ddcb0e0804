// The dev entry's Expo configuration: the app's identity, without its native build settings.
import appConfig from '../app.config.js';

const { name, slug, scheme, version, orientation, userInterfaceStyle } = appConfig;

export default {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  web: { favicon: '../assets/icon.png' },
};
