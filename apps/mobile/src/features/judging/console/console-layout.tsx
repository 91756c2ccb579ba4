import { useState, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/theme';

interface ConsoleParts {
  /** Whichever scroll view holds the evidence. */
  scroller: Ref<ScrollView>;
  queue: ReactNode;
  viewing: ReactNode;
  /** Floats over the top of the picture. */
  overlay: ReactNode;
  evidence: ReactNode;
  verdict: ReactNode;
}

/** Below this, the queue's column would leave the picture too small. */
const QUEUE_FITS_FROM = 1180;

export function DeskLayout({
  scroller,
  queue,
  viewing,
  overlay,
  evidence,
  verdict,
}: ConsoleParts): ReactNode {
  const [width, setWidth] = useState(useWindowDimensions().width);
  return (
    <View style={styles.desk} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width >= QUEUE_FITS_FROM && <ScrollView style={styles.queue}>{queue}</ScrollView>}
      <View style={styles.fill}>
        {viewing}
        {overlay}
      </View>
      <View style={styles.side}>
        <ScrollView
          ref={scroller}
          role="region"
          aria-label="Evidence"
          tabIndex={0}
          style={styles.fill}
        >
          {evidence}
        </ScrollView>
        {verdict}
      </View>
    </View>
  );
}

/** The verdict is the screen's footer, and the queue is one step back. */
export function PhoneLayout({
  viewing,
  overlay,
  evidence,
  scroller,
}: Omit<ConsoleParts, 'queue' | 'verdict'>): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.fill}>
      <ScrollView ref={scroller} contentContainerStyle={styles.phone}>
        <View style={{ height: Math.max(400, height * 0.62) }}>{viewing}</View>
        {evidence}
      </ScrollView>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desk: {
    flex: 1,
    flexDirection: 'row',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
  queue: { width: 256, flexGrow: 0 },
  side: { width: 384, gap: space.sm },
  phone: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
