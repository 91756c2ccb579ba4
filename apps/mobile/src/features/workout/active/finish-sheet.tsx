import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, FigureStrip, Notice, Sheet } from '@/components/ui';
import { formatRounded, plural } from '../format';
import { useLog, useUnit } from '../log-context';
import { reviewOf } from '../log/review';
import { setsIn } from '../log/sheet';
import { NameField } from '../table/name-field';

interface FinishSheetProps {
  onSave: () => void;
  onClose: () => void;
}

export function FinishSheet({ onSave, onClose }: FinishSheetProps): ReactNode {
  const { active } = useLog();
  const unit = useUnit();
  const sheet = useStore(active.store, (state) => state.sheet);
  if (!sheet) return null;
  const { sets, volumeKg, records } = reviewOf(sheet);
  const unticked = setsIn(sheet).filter((set) => set.completedAt === null).length;

  return (
    <Sheet
      open
      title="Finish workout"
      onClose={onClose}
      footer={<Button variant="good" size="large" label="Save workout" onPress={onSave} />}
    >
      <FigureStrip
        figures={[
          { label: 'Sets', value: sets },
          { label: 'Volume', value: formatRounded(volumeKg, unit), unit },
          { label: 'Records', value: records.length, color: records.length ? 'gold' : 'text' },
        ]}
      />
      <NameField editor={active} workout={sheet.workout} />
      {unticked > 0 && (
        <Notice tone="caution" message={`${plural(unticked, 'unticked set')} will be left out.`} />
      )}
    </Sheet>
  );
}
