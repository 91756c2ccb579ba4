export type { NavItem } from './nav-item';
export { SideRail, type NavGroup } from './side-rail';
export { TabBar } from './tab-bar';
