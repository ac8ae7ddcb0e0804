// The Expo configuration. It declares only the permissions that the app uses.
const BRAND_COLOR = '#5403F5';
const APPLICATION_ID = process.env.SHOWCART_APPLICATION_ID ?? 'kr.showcart.app';

module.exports = {
  name: 'Showcart',
  slug: 'showcart',
  scheme: 'showcart',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/logo-mark.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    'expo-font',
    'expo-image',
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    'expo-secure-store',
    [
      'expo-splash-screen',
      { image: './assets/logo-mark.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    'expo-status-bar',
    'expo-video',
    'expo-web-browser',
  ],
};
