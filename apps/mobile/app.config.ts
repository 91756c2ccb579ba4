import type { ExpoConfig } from 'expo/config';

const appId = process.env.VPR_APP_ID ?? 'org.example.vpr';

const config: ExpoConfig = {
  name: 'Verified Powerlifting',
  slug: 'vpr',
  scheme: 'vpr',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId },
  android: { package: appId },
  web: { output: 'single' },
  experiments: { baseUrl: '/app', reactCompiler: true, typedRoutes: true },
  plugins: [['expo-router', { asyncRoutes: { web: true } }]],
};

export default config;
