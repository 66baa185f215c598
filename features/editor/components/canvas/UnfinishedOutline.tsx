import { Path } from 'react-native-svg';

import { getSegmentPath } from '~/features/scene';
import { useTheme } from '~/hooks/useTheme';
import { getOpenEdges } from '~/lib/geometry/polygon';

import { useEditor } from '../../hooks/useEditor';
import { getScale, isEditingOutline } from '../../util/selectors';

/** Outside Outline mode, an outline that is not closed yet stays visible as a dashed line. */
export function UnfinishedOutline() {
  const { colors } = useTheme();
  const vertices = useEditor((state) =>
    isEditingOutline(state) ? [] : state.document.draftVertices,
  );
  const pixelM = 1 / useEditor(getScale);
  if (vertices.length < 2) return null;
  return (
    <Path
      d={getOpenEdges(vertices).map(getSegmentPath).join('')}
      stroke={colors.siteEdge}
      strokeWidth={2 * pixelM}
      strokeDasharray={[6 * pixelM, 5 * pixelM]}
    />
  );
}
