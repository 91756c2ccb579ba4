import type { ExpoConfig } from 'expo/config';

const appId = process.env.VPR_APP_ID ?? 'org.example.vpr';

const config: ExpoConfig = {
  name: 'Verified Powerlifting',
  slug: 'vpr',
  scheme: 'vpr',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.VPR_APPLE_TEAM_ID,
    // HealthKit is the only way to launch the watch app.
    entitlements: { 'com.apple.developer.healthkit': true },
    infoPlist: {
      NSHealthShareUsageDescription:
        'Your watch shows your heart rate while you train. Only each workout’s average is kept with your training log, and only you see it.',
      NSHealthUpdateUsageDescription:
        'Starting a workout opens it on your watch, which saves it to Health when you finish.',
    },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#D2F34B',
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app', reactCompiler: true, typedRoutes: true },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true } }],
    [
      'expo-camera',
      {
        cameraPermission:
          'Lifts and weigh-ins are filmed in the app, so that a judge can verify them.',
        microphonePermission: 'Your videos keep their sound. You can also film without it.',
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: 'Each lift you film is saved to your photos in full quality.',
        granularPermissions: [],
      },
    ],
    'expo-background-task',
    '@bacons/apple-targets',
    'expo-sqlite',
    'expo-live-activity',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#4C6608' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 128,
        backgroundColor: '#F4F4F6',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#000000' },
      },
    ],
  ],
};

export default config;
