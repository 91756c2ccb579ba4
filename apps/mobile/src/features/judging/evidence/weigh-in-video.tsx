import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loaded } from '@/components/ui';
import { SignedVideo } from '@/components/video';
import { fetchVideoUrl, useVideoUrl } from '../queries';

/** The lifter's current weigh-in, to tell whether this is the same person. */
export function WeighInVideo({ id }: { id: string }): ReactNode {
  const link = useVideoUrl(id);
  return (
    <View style={styles.fill}>
      <Loaded query={link}>
        {(url) => (
          <SignedVideo
            label="Weigh-in video"
            url={url}
            renewUrl={() => fetchVideoUrl(id)}
            style={styles.fill}
          />
        )}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
