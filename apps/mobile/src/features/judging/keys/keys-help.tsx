import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column, IconButton, Row, SectionHeader, Sheet, Text } from '@/components/ui';
import { KeyCap, useKeyHints } from './key-cap';
import { SHORTCUT_GROUPS } from './shortcuts';
import { useCommands } from './use-commands';

/** A header button, and the list of keys that it or "?" opens. */
export function KeysHelp(): ReactNode {
  const [open, setOpen] = useState(false);
  const hinting = useKeyHints();
  useCommands({ help: () => setOpen(true) });

  return (
    <>
      {hinting && (
        <IconButton icon="help-circle-outline" label="Keys" onPress={() => setOpen(true)} />
      )}
      <Sheet open={open} onClose={() => setOpen(false)} title="Keys">
        <View tabIndex={0}>
          {SHORTCUT_GROUPS.map(({ title, shortcuts }) => (
            <Column key={title} gap="sm">
              <SectionHeader title={title} />
              <Column gap="xs">
                {shortcuts.map(({ cap, does }) => (
                  <Row key={cap} spread>
                    <Text variant="small">{does}</Text>
                    <KeyCap cap={cap} />
                  </Row>
                ))}
              </Column>
            </Column>
          ))}
        </View>
      </Sheet>
    </>
  );
}
