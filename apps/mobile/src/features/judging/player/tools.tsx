import type { ReactNode } from 'react';
import { Chip, IconButton, Row } from '@/components/ui';
import { useCommands } from '../keys/use-commands';
import {
  FITTED,
  MAX_ZOOM,
  panned,
  pictureHeightOf,
  stageHeightOf,
  zoomed,
  type Lens,
} from './lens';
import { LEVEL_NUDGE } from './level-line';
import type { Playback } from './use-playback';

const ZOOM_STEP = Math.SQRT2;
const PAN_STEP = 0.08;
const PANS: Record<string, [number, number]> = {
  'Shift+ArrowLeft': [PAN_STEP, 0],
  'Shift+ArrowRight': [-PAN_STEP, 0],
  'Shift+ArrowUp': [0, PAN_STEP],
  'Shift+ArrowDown': [0, -PAN_STEP],
};

interface ToolsProps extends Pick<Playback, 'loop' | 'markLoop'> {
  lens: Lens;
  onLens: (change: (lens: Lens) => Lens) => void;
  level: number | null;
  onLevel: (level: number | null) => void;
}

/** Loop, depth line and zoom, by touch and by key. */
export function Tools({ loop, markLoop, lens, onLens, level, onLevel }: ToolsProps): ReactNode {
  const zoom = (factor: number): void => onLens((held) => zoomed(held, factor));
  const toggleLevel = (): void => onLevel(level === null ? pictureHeightOf(lens, 0.6) : null);

  useCommands({
    loop: markLoop,
    zoom: (key) => zoom(key === '-' ? 1 / ZOOM_STEP : ZOOM_STEP),
    pan: (key) => onLens((held) => panned(held, ...(PANS[key] ?? [0, 0]))),
    fit: () => onLens(() => FITTED),
    level: toggleLevel,
    moveLevel(key) {
      if (level === null) return toggleLevel();
      const nudge = key === 'ArrowUp' ? -LEVEL_NUDGE : LEVEL_NUDGE;
      onLevel(pictureHeightOf(lens, stageHeightOf(lens, level) + nudge));
    },
  });

  return (
    <Row>
      <Chip
        icon="repeat"
        label={loop ? (loop.to === null ? 'End loop here' : 'Looping') : 'Loop'}
        selected={loop !== null}
        onPress={markLoop}
      />
      <Chip icon="remove" label="Depth line" selected={level !== null} onPress={toggleLevel} />
      <IconButton
        icon="remove-circle-outline"
        label="Zoom out"
        disabled={lens.scale === 1}
        onPress={() => zoom(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="add-circle-outline"
        label="Zoom in"
        disabled={lens.scale === MAX_ZOOM}
        onPress={() => zoom(ZOOM_STEP)}
      />
    </Row>
  );
}
