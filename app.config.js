require('tsx/cjs');
const path = require('node:path');

const { version } = require('./package.json');
const { PALETTES } = require('./src/theme/tokens.ts');

const APP_ID = 'app.lipidary';
const backgroundColor = PALETTES.dark.page;

function resolveImage(fileName) {
  return path.join(__dirname, 'assets/images', fileName);
}

module.exports = {
  name: 'Lipidary',
  slug: 'lipidary',
  scheme: 'lipidary',
  version,
  userInterfaceStyle: 'automatic',
  backgroundColor,
  icon: resolveImage('icon.png'),
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: resolveImage('mark.png'), backgroundColor },
    permissions: [
      'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
      'android.permission.health.READ_EXERCISE',
    ],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: resolveImage('icon.png') },
  plugins: [
    ['expo-splash-screen', { image: resolveImage('mark.png'), imageWidth: 200, backgroundColor }],
    ['expo-sqlite', { enableFTS: false }],
    'expo-localization',
    [
      'react-native-health',
      {
        healthSharePermission:
          'Lipidary reads your active calories and exercise minutes to show them in your log.',
        healthUpdatePermission: 'Lipidary does not write to Apple Health.',
      },
    ],
    'react-native-health-connect',
    // Health Connect's client library needs API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-camera',
      {
        cameraPermission: 'Lipidary uses the camera to read the barcodes on food packages.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
  ],
};
