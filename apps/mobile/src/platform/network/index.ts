import NetInfo from '@react-native-community/netinfo';
import type { Network } from './types';

// NetInfo would otherwise poll a Google host; the app asks its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  onChange: (listener) => NetInfo.addEventListener(() => listener()),
};
