import { inTurn } from './in-turn';
import type { Tabs } from './types';

export const tabs: Tabs = {
  exclusively: inTurn,
  onStorageChange: () => () => {},
};
