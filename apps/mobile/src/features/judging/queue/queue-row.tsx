import { nameClaim, type QueueItem } from '@vpr/shared/judging';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Tag, Text, Touchable } from '@/components/ui';
import { makeStyles, space } from '@/theme';
import { usePreferences } from '../preferences';
import { TargetTags } from './target-tags';

interface QueueRowProps {
  item: QueueItem;
  isOpen: boolean;
  onOpen: (id: string) => void;
}

export function QueueRow({ item, isOpen, onOpen }: QueueRowProps): ReactNode {
  const styles = useStyles();
  const skipped = usePreferences((preferences) => preferences.skipped.includes(item.id));
  const { heldBy } = item;
  return (
    <Touchable
      feedback="highlight"
      aria-current={isOpen}
      onPress={() => onOpen(item.id)}
      style={[styles.row, isOpen && styles.open]}
    >
      <View style={styles.claim}>
        <Text variant="strong" tabular numberOfLines={1}>
          {nameClaim(item)}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          @{item.handle}
        </Text>
      </View>
      <Row wrap gap="xs" style={styles.tags}>
        {heldBy && !isOpen && (
          <Tag tone="caution" icon="eye" label={heldBy.isMe ? 'You' : `@${heldBy.handle}`} />
        )}
        {skipped && !heldBy && <Tag label="Skipped" />}
        <TargetTags item={item} />
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  open: { backgroundColor: colors.accentWash },
  claim: { flexGrow: 1, flexBasis: 150 },
  tags: { flexShrink: 1 },
}));
