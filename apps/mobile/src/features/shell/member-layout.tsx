import { Stack, usePathname, useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { queryClient } from '@/api';
import { meQuery, useMe } from '@/features/account/me';
import { useBreakpoints } from '@/theme';
import { Gate } from './gate';
import { AppRail } from './navigation';
import { startRuntimes } from './runtimes';

export function MemberLayout(): ReactNode {
  return (
    <Gate admits="member">
      <MemberFrame />
    </Gate>
  );
}

function MemberFrame(): ReactNode {
  const { wide } = useBreakpoints();
  const userId = useMe().user.id;
  useEffect(() => startRuntimes(userId), [userId]);

  return (
    <View style={styles.frame}>
      <FreshMe />
      {wide && <Rail />}
      <View style={styles.screen}>
        <Stack screenOptions={{ headerShown: false }} />
      </View>
    </View>
  );
}

/** Reviewing a video takes the whole window. */
function Rail(): ReactNode {
  return useSegments().join('/').endsWith('judge/[id]') ? null : <AppRail />;
}

/** Tries, records and the role change on the server, so each change of screen asks again. */
function FreshMe(): null {
  const pathname = usePathname();
  useEffect(() => void queryClient.prefetchQuery(meQuery), [pathname]);
  return null;
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  screen: { flex: 1, minWidth: 0 },
});
