import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

const APP_NAME = document.title;

/** Names the browser's tab and history entry while the calling screen is in front. */
export function usePageTitle(title: string | undefined): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) document.title = title ? `${title} · ${APP_NAME}` : APP_NAME;
  }, [focused, title]);
}
