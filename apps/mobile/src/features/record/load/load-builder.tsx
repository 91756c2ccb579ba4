import { EQUIPMENT, MAX_PLATES_PER_SIDE } from '@vpr/shared/weights';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Barbell, PlateButton } from '@/components/barbell';
import { Card, Chip, Column, Field, Row, Segmented, Text } from '@/components/ui';
import { haptics } from '@/platform/haptics';
import { TOUCH_TARGET } from '@/theme';
import { WeightField } from '../weight-field';
import {
  addPlate,
  changeBar,
  changeUnit,
  removePlate,
  typeWeight,
  type LoadDraft,
} from './load-draft';

interface LoadBuilderProps {
  draft: LoadDraft;
  onChange: (draft: LoadDraft) => void;
  error: string | undefined;
  onBlur: () => void;
  inputRef: Ref<TextInput>;
}

export function LoadBuilder({ draft, onChange, ...field }: LoadBuilderProps): ReactNode {
  const { load } = draft;
  const { unit, perSide } = load;
  const { bars, collars, plates } = EQUIPMENT[unit];
  const choices = (weights: readonly number[]) =>
    [...weights]
      .sort((a, b) => a - b)
      .map((value) => ({ value, label: value === 0 ? 'None' : String(value) }));

  function tap(changed: LoadDraft): void {
    haptics.tap();
    onChange(changed);
  }

  return (
    <Card>
      <Column gap="lg">
        <WeightField
          {...field}
          label="Weight"
          text={draft.text}
          onChangeText={(text) => onChange(typeWeight(draft, text))}
          unit={unit}
          onChangeUnit={(chosen) => onChange(changeUnit(draft, chosen))}
        />
        <Barbell load={load} />
        <Field label="Plates on each side">
          <Row wrap>
            {plates.map((plate) => (
              <PlateButton
                key={plate}
                weight={plate}
                unit={unit}
                disabled={perSide.length >= MAX_PLATES_PER_SIDE}
                onPress={() => tap(addPlate(draft, plate))}
              />
            ))}
          </Row>
          <Row wrap style={styles.loaded}>
            {perSide.length === 0 && (
              <Text variant="small" color="faint">
                Tap plates to load the bar, or type the weight.
              </Text>
            )}
            {perSide.map((plate, index) => (
              <Chip
                key={index}
                label={String(plate)}
                icon="close"
                aria-label={`Remove ${plate} ${unit} plate`}
                onPress={() => tap(removePlate(draft, index))}
              />
            ))}
          </Row>
        </Field>
        <Row gap="md">
          <Field label={`Bar, ${unit}`} style={styles.bar}>
            <Segmented
              label="Bar"
              options={choices(bars)}
              value={load.bar}
              onChange={(bar) => onChange(changeBar(draft, { bar }))}
            />
          </Field>
          <Field label={`Collars, ${unit} a pair`} style={styles.collars}>
            <Segmented
              label="Collars"
              options={choices(collars)}
              value={load.collars}
              onChange={(pair) => onChange(changeBar(draft, { collars: pair }))}
            />
          </Field>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  loaded: { minHeight: TOUCH_TARGET, rowGap: 0 },
  bar: { flex: 4 },
  collars: { flex: 3 },
});
