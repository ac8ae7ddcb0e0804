// The Expo configuration. It declares only the permissions that the app uses.
const { withEntitlementsPlist } = require('expo/config-plugins');

const BRAND_COLOR = '#5403F5';
const APPLICATION_ID = process.env.SHOWCART_APPLICATION_ID || 'kr.showcart.app';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Take a photo or video to attach to a review or an inquiry.',
    NSMicrophoneUsageDescription: 'Record sound with a video for a review or an inquiry.',
    NSPhotoLibraryUsageDescription: 'Choose photos or a video to attach to a review or an inquiry.',
    NSContactsUsageDescription: "Fill in a gift recipient's name and phone number.",
    NSFaceIDUsageDescription: 'Sign in with Face ID instead of a code.',
  },
  ko: {
    NSCameraUsageDescription: '리뷰나 문의에 첨부할 사진과 동영상을 촬영해요.',
    NSMicrophoneUsageDescription: '리뷰나 문의에 첨부할 동영상의 소리를 녹음해요.',
    NSPhotoLibraryUsageDescription: '리뷰나 문의에 첨부할 사진과 동영상을 선택해요.',
    NSContactsUsageDescription: '선물 받는 분의 이름과 전화번호를 불러와요.',
    NSFaceIDUsageDescription: '인증번호 대신 Face ID로 로그인해요.',
  },
};

const {
  NSCameraUsageDescription: cameraPermission,
  NSMicrophoneUsageDescription: microphonePermission,
  NSPhotoLibraryUsageDescription: photosPermission,
  NSContactsUsageDescription: contactsPermission,
  NSFaceIDUsageDescription: faceIDPermission,
} = PERMISSION_TEXTS.en;

// expo-notifications adds the remote push entitlement. Reminders are local and do not need it.
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

module.exports = {
  name: 'Showcart',
  slug: 'showcart',
  scheme: 'showcart',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: { ios: PERMISSION_TEXTS.en },
    ko: {
      ios: { ...PERMISSION_TEXTS.ko, CFBundleDisplayName: '쇼카트' },
      android: { app_name: '쇼카트' },
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/logo-mark.png', backgroundColor: BRAND_COLOR },
    // The offline cache holds personal documents.
    allowBackup: false,
    // Without it, Android 12 and later may deliver a reminder after the show has begun.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries and the project template add these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  plugins: [
    // First, because plugins change a file in reverse order.
    withoutPushEntitlement,
    ['expo-contacts', { contactsPermission }],
    'expo-font',
    'expo-image',
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission }],
    [
      'expo-splash-screen',
      { image: './assets/logo-mark.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    'expo-status-bar',
    'expo-video',
    'expo-web-browser',
  ],
};
