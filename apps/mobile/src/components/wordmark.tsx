import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BRAND_EMBLEM } from '@vpr/shared/emblems';
import { faces, space, usePalette } from '@/theme';
import { Emblem } from './emblem';
import { Text } from './ui/text';

export function Wordmark({ large }: { large?: boolean }): ReactNode {
  const colors = usePalette();
  return (
    <View accessible role="img" aria-label="Verified Powerlifting" style={styles.wordmark}>
      <Emblem path={BRAND_EMBLEM} size={large ? 60 : 40} color={colors.accent} />
      <View>
        <Text
          variant="overline"
          color="accent"
          allowFontScaling={false}
          style={large && styles.largeOverline}
        >
          Verified
        </Text>
        <Text variant={large ? 'title' : 'subheading'} allowFontScaling={false} style={styles.name}>
          Powerlifting
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  largeOverline: { fontSize: 13, letterSpacing: 1.6 },
  name: { fontFamily: faces.heavy, marginTop: -2 },
});
