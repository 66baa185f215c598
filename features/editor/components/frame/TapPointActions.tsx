import { View, type ViewProps } from 'react-native';

import { formatPosition } from '~/features/itemControls';
import { useFormatter } from '~/hooks/useFormatter';
import { useServices } from '~/hooks/useServices';
import { getBounds, getBoundsCenter } from '~/lib/geometry/bounds';
import type { Point } from '~/lib/geometry/point';

import { useEditor, useEditorActions } from '../../hooks/useEditor';
import { getMoveNudges, getNudgeActionProps } from '../panels/nudge/nudges';

/**
 * Wraps the result of a canvas tap. A screen reader's actions on it move `tappedPoint`, which starts
 * at the centre of the site.
 */
export function TapPointActions(viewProps: ViewProps) {
  const formatter = useFormatter();
  const { screenReader } = useServices();
  const { setTappedPoint } = useEditorActions();
  const outline = useEditor((state) => state.document.outline);
  const point = useEditor((state) => state.tappedPoint) ?? getBoundsCenter(getBounds(outline));

  function movePoint(position: Point) {
    setTappedPoint(position);
    screenReader.announce(formatPosition(position, formatter));
  }

  return (
    <View
      accessible
      accessibilityHint={formatter.t('editor.tapPointHint')}
      {...getNudgeActionProps(getMoveNudges(point, movePoint, formatter.t))}
      {...viewProps}
    />
  );
}
