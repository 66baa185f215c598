import { View } from 'react-native';

import { Text } from '~/components/ui';
import { formatPosition } from '~/features/itemControls';
import { useFormatter } from '~/hooks/useFormatter';
import { useAnnouncement } from '~/hooks/useScreenReader';
import { getPolygonArea } from '~/lib/geometry/polygon';

import { useEditor, useEditorActions } from '../../../hooks/useEditor';
import { NudgeList, NudgeRow } from '../nudge/NudgeList';
import { getVertexNudges } from '../nudge/nudges';

/** Reshapes the closed outline without a touch on the canvas. */
export function VertexList() {
  const formatter = useFormatter();
  const { t } = formatter;
  const actions = useEditorActions();
  const outline = useEditor((state) => state.document.outline);
  const selectedIndex = useEditor((state) => state.selectedVertexIndex ?? -1);
  const area = formatter.formatArea(getPolygonArea(outline));
  const entries = outline.map((vertex, index) => ({
    name: t('panels.outline.corner', { number: index + 1 }),
    position: formatPosition(vertex, formatter),
    nudges: getVertexNudges(vertex, index, actions, t),
  }));
  const selectedEntry = entries[selectedIndex];
  useAnnouncement([selectedEntry?.name, selectedEntry?.position]);

  const rows = entries.map(({ name, position, nudges }, index) => (
    <NudgeRow
      key={name}
      label={`${name}, ${position}`}
      isSelected={index === selectedIndex}
      nudges={nudges}
      onSelect={() => actions.selectVertex(index)}
    >
      <View className="flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-3 pr-2">
        <Text className="font-semibold">{name}</Text>
        <Text variant="secondary" color="mutedForeground" isTabular className="shrink">
          {position}
        </Text>
      </View>
    </NudgeRow>
  ));

  return (
    <NudgeList
      title={t('panels.outline.title')}
      summary={t('panels.outline.summary', { cornerCount: outline.length, area })}
      rows={rows}
      selectedIndex={selectedIndex}
      nudges={selectedEntry?.nudges ?? []}
    />
  );
}
