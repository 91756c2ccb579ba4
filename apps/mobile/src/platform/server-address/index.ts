import Constants from 'expo-constants';

const LOCAL_MODE_PORT = 3000;
const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

/** Set when the app is built. A development build looks for `vpr local` beside its bundler. */
export const serverAddress: string =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') ??
  `http://${bundlerHost}:${LOCAL_MODE_PORT}`;
