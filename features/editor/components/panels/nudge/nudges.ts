import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import type { AccessibilityProps } from 'react-native';

import type { PlacedItem } from '~/features/plan';
import type { Point } from '~/lib/geometry/point';
import type { Translate } from '~/lib/i18n/translator';
import { roundTo } from '~/lib/math';

import type { EditorActions } from '../../../store/editorStore';
import { rotationStepDeg } from '../../../util/touchTolerances';

/** One edit that needs no touch on the canvas. */
export interface Nudge {
  label: string;
  icon: LucideIcon;
  apply: () => void;
}

const moveStepM = 0.5;
const moveDirections = [
  { name: 'left', icon: ArrowLeft, x: -1, y: 0 },
  { name: 'up', icon: ArrowUp, x: 0, y: -1 },
  { name: 'down', icon: ArrowDown, x: 0, y: 1 },
  { name: 'right', icon: ArrowRight, x: 1, y: 0 },
] as const;

/** The props that offer `nudges` to a screen reader. `onBeforeApply` runs before the chosen one. */
export function getNudgeActionProps(
  nudges: Nudge[],
  onBeforeApply?: () => void,
): AccessibilityProps {
  return {
    accessibilityActions: nudges.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) => {
      onBeforeApply?.();
      nudges.find(({ label }) => label === nativeEvent.actionName)?.apply();
    },
  };
}

export function getMoveNudges(
  start: Point,
  onMove: (position: Point) => void,
  t: Translate,
): Nudge[] {
  return moveDirections.map(({ name, icon, x, y }) => ({
    label: t(`panels.check.move.${name}`),
    icon,
    apply: () =>
      onMove({ x: roundTo(start.x + x * moveStepM, 3), y: roundTo(start.y + y * moveStepM, 3) }),
  }));
}

export function getRotationNudges(item: PlacedItem, actions: EditorActions, t: Translate): Nudge[] {
  const angle = rotationStepDeg;
  return [
    {
      label: t('panels.inspector.rotateLeft', { angle }),
      icon: RotateCcw,
      apply: () => actions.updateItem(item.id, { rotation: item.rotation - angle }),
    },
    {
      label: t('panels.inspector.rotateRight', { angle }),
      icon: RotateCw,
      apply: () => actions.updateItem(item.id, { rotation: item.rotation + angle }),
    },
  ];
}

export function getItemNudges(item: PlacedItem, actions: EditorActions, t: Translate): Nudge[] {
  if (item.locked) return [];
  return [
    ...getMoveNudges(item, (position) => actions.updateItem(item.id, position), t),
    ...getRotationNudges(item, actions, t),
  ];
}

/** Each leaves a vertex selected, so the nudge bar keeps the screen reader's focus. */
export function getVertexNudges(
  vertex: Point,
  index: number,
  actions: EditorActions,
  t: Translate,
): Nudge[] {
  const { deleteVertex, moveVertex, selectVertex, splitEdge } = actions;
  return [
    ...getMoveNudges(vertex, (point) => moveVertex(index, point) && selectVertex(index), t),
    {
      label: t('panels.outline.addCorner'),
      icon: Plus,
      apply: () => splitEdge(index) && selectVertex(index + 1),
    },
    {
      label: t('panels.outline.deleteCorner'),
      icon: Trash,
      apply: () => deleteVertex(index) && selectVertex(Math.max(0, index - 1)),
    },
  ];
}
