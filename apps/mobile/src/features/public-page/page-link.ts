import { pagePath } from '@vpr/shared/pages';
import { serverUrl } from '@/api';
import { links } from '@/platform/links';

export function pageUrl(handle: string): string {
  return serverUrl(pagePath(handle));
}

export function openPage(handle: string): void {
  void links.open(pageUrl(handle));
}
