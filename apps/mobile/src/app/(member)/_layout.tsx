export { MemberLayout as default } from '@/features/shell/member-layout';

export const unstable_settings = { anchor: '(tabs)' };
