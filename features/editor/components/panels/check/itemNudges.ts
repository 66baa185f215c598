import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import type { PlacedItem } from '~/features/plan';
import type { Translate } from '~/lib/i18n/translator';
import { roundTo } from '~/lib/math';

import { rotationStepDeg } from '../../../util/touchTolerances';

const moveStepM = 0.5;

/** The steps that move and rotate an item without a drag. */
export function getItemNudges({ x, y, rotation }: PlacedItem, t: Translate) {
  const angle = rotationStepDeg;
  return [
    {
      label: t('panels.check.move.left'),
      icon: ArrowLeft,
      changes: { x: roundTo(x - moveStepM, 3) },
    },
    { label: t('panels.check.move.up'), icon: ArrowUp, changes: { y: roundTo(y - moveStepM, 3) } },
    {
      label: t('panels.check.move.down'),
      icon: ArrowDown,
      changes: { y: roundTo(y + moveStepM, 3) },
    },
    {
      label: t('panels.check.move.right'),
      icon: ArrowRight,
      changes: { x: roundTo(x + moveStepM, 3) },
    },
    {
      label: t('panels.inspector.rotateLeft', { angle }),
      icon: RotateCcw,
      changes: { rotation: rotation - angle },
    },
    {
      label: t('panels.inspector.rotateRight', { angle }),
      icon: RotateCw,
      changes: { rotation: rotation + angle },
    },
  ];
}
