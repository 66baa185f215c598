import { FlatList, View } from 'react-native';

import { Text } from '~/components/ui';
import { useAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';
import type { Point } from '~/lib/geometry/point';
import { getPolygonArea } from '~/lib/geometry/polygon';
import type { Translate } from '~/lib/i18n/translator';
import { roundTo } from '~/lib/math';

import { useEditor, useEditorActions } from '../../../hooks/useEditor';
import { NudgeBar } from '../nudge/NudgeBar';
import { NudgeListHeading } from '../nudge/NudgeListHeading';
import { NudgeRow } from '../nudge/NudgeRow';
import { getVertexNudges } from '../nudge/nudges';

interface VertexProps {
  vertex: Point;
  index: number;
}

function describeVertex({ x, y }: Point, index: number, t: Translate) {
  return {
    name: t('panels.outline.corner', { number: index + 1 }),
    position: t('panels.outline.cornerPosition', { x: roundTo(x, 2), y: roundTo(y, 2) }),
  };
}

function VertexRow({ vertex, index }: VertexProps) {
  const { t } = useTranslation();
  const actions = useEditorActions();
  const isSelected = useEditor((state) => state.selectedVertexIndex === index);
  const { name, position } = describeVertex(vertex, index, t);
  return (
    <NudgeRow
      label={`${name}, ${position}`}
      isSelected={isSelected}
      nudges={getVertexNudges(vertex, index, actions, t)}
      onSelect={() => actions.selectVertex(index)}
    >
      <View className="flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-3 pr-2">
        <Text className="font-semibold">{name}</Text>
        <Text variant="secondary" color="mutedForeground" isTabular className="shrink">
          {position}
        </Text>
      </View>
    </NudgeRow>
  );
}

function VertexNudgeBar({ vertex, index }: VertexProps) {
  const { t } = useTranslation();
  const actions = useEditorActions();
  const { name, position } = describeVertex(vertex, index, t);
  useAnnouncement([name, position]);
  return <NudgeBar nudges={getVertexNudges(vertex, index, actions, t)} />;
}

/** Reshapes the closed outline without a touch on the canvas. */
export function VertexList() {
  const { t } = useTranslation();
  const { closeSheet } = useEditorActions();
  const { outline } = useEditor((state) => state.document);
  const selectedIndex = useEditor((state) => state.selectedVertexIndex ?? -1);
  const selectedVertex = outline[selectedIndex];
  const area = roundTo(getPolygonArea(outline), 1);

  return (
    <>
      <NudgeListHeading
        title={t('panels.outline.title')}
        summary={t('panels.outline.summary', { cornerCount: outline.length, area })}
        onClose={closeSheet}
      />
      <FlatList
        data={outline}
        renderItem={({ item, index }) => <VertexRow vertex={item} index={index} />}
        contentContainerClassName="px-2.5 pb-3"
      />
      {selectedVertex && <VertexNudgeBar vertex={selectedVertex} index={selectedIndex} />}
    </>
  );
}
