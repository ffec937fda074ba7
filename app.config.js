const path = require('node:path');

const { version } = require('./package.json');

const BRAND_NAVY = '#171B52';

// Plugin paths are absolute, because the dev entry reuses this configuration from its own directory.
const resolvePath = (relativePath) => path.join(__dirname, relativePath);

const blockedPermissions = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // A debug build needs the network to reach Metro.
  ...(process.env.APP_VARIANT === 'development' ? [] : ['android.permission.INTERNET']),
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Stowline',
  slug: 'stowline',
  version,
  platforms: ['ios', 'android'],
  // No link enters the app, but expo-router throws at launch without a scheme.
  scheme: 'stowline',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.stowline', supportsTablet: true },
  android: {
    package: 'app.stowline',
    allowBackup: false,
    blockedPermissions,
    // The predictive gesture bypasses BackHandler, which closes sheets and guards unsaved forms.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      backgroundColor: BRAND_NAVY,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { backgroundColor: BRAND_NAVY, image: './assets/adaptive-icon.png', imageWidth: 220 },
    ],
    resolvePath('plugins/with-database-size.js'),
    resolvePath('plugins/with-backup-exclusion.js'),
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};
