import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

const BRAND_COLOR = '#12684A';
const APPLICATION_ID = 'fr.cabriole.app';

const locationUsage = {
  fr: 'Cabriole utilise votre position pour trouver votre point de départ et, si vous conduisez, pour indiquer aux clients où vous êtes pendant votre service.',
  en: 'Cabriole uses your location to find your pickup point and, if you drive, to show customers where you are while you are on duty.',
};

const config: ExpoConfig = {
  name: 'Cabriole',
  slug: 'cabriole',
  scheme: 'cabriole',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    fr: { ios: { NSLocationWhenInUseUsageDescription: locationUsage.fr } },
    en: { ios: { NSLocationWhenInUseUsageDescription: locationUsage.en } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'fr' },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the cached orders and addresses off the device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE'],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'fr' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 140, backgroundColor: BRAND_COLOR },
    ],
    ['expo-localization', { supportedLocales: ['fr', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationUsage.fr,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOR,
        sounds: ['./assets/sounds/offer.wav'],
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_GOOGLE_MAPS_API_KEY }],
    'expo-web-browser',
  ],
};

/** Removes what expo-task-manager and expo-notifications add for background fetch and push. */
const withoutUnusedCapabilities: ConfigPlugin = (baseConfig) => {
  const locationOnlyConfig = withInfoPlist(baseConfig, (mod) => {
    mod.modResults.UIBackgroundModes = ['location'];
    return mod;
  });
  return withEntitlementsPlist(locationOnlyConfig, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};

export default withoutUnusedCapabilities(config);
