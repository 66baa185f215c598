import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useState } from 'react';

import { Button, Notice, SegmentedControl, useDoubleTapGuard } from '~/components/ui';
import { useEditor, useEditorActions } from '~/features/editor';
import { getStarterGroup, starterNames } from '~/features/starter';
import { formatNameList, getLayoutFindings, type ArrangeObstacle } from '~/features/suggestion';
import { getPlanSun } from '~/features/sun';
import { useFormatter } from '~/hooks/useFormatter';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import { useArrangement } from '../../hooks/useArrangement';
import { useCamp } from '../../hooks/useCamp';
import { useItemNames } from '../../hooks/useItemNames';
import { usePreview } from '../../hooks/usePreview';
import { FindingList } from '../FindingList';
import { SearchProgress, SuggestionFrame } from '../SuggestionFrame';
import { BlockerPrompt } from '../SuggestionNotices';
import { LayoutChoices } from './LayoutChoices';

function ObstacleNotice({ obstacle }: { obstacle: ArrangeObstacle }) {
  const { t } = useTranslation();
  const getName = useItemNames();
  const { type } = obstacle;
  if (type === 'noOutline') return <BlockerPrompt reason={type} item={undefined} />;
  const names = 'items' in obstacle ? formatNameList(obstacle.items.map(getName), t) : '';
  return (
    <Notice
      icon={type === 'nothingToMove' ? Lock : Ban}
      message={t(`suggestion.arrange.obstacles.${type}.title`, { names })}
      detail={t(`suggestion.arrange.obstacles.${type}.message`)}
      className="py-1"
    />
  );
}

export function ArrangeSheet() {
  const formatter = useFormatter();
  const { t } = formatter;
  const { haptics } = useServices();
  const { closeSheet, replaceLayout, updateRecord } = useEditorActions();
  const { camp, starterName, setStarterName } = useCamp();
  const { plan } = camp;
  const { outline, households } = plan;
  const details = useEditor((state) => state.details);
  const solarPosition = useMemo(() => getPlanSun(details)?.solarPosition, [details]);
  const getName = useItemNames();
  const { layouts, obstacle, isSearching, progress } = useArrangement(camp);
  const [chosenIndex, setChosenIndex] = useState(0);
  const selectedIndex = chosenIndex < layouts.length ? chosenIndex : 0;
  const layout = obstacle?.type === 'fitsWithout' ? obstacle.layout : layouts[selectedIndex];
  usePreview({ items: layout?.items, outline, households, solarPosition });
  useDoubleTapGuard(layout === undefined);

  function applyLayout() {
    if (!layout || !replaceLayout({ outline, items: layout.items })) return;
    if (starterName) updateRecord({ plan: getStarterGroup(details, households) });
    haptics.playSuccess();
    closeSheet();
  }

  function renderFooter() {
    if (!layout)
      return (
        isSearching && (
          <Button label={t('common.cancel')} variant="secondary" onPress={closeSheet} />
        )
      );
    const label = t(obstacle ? 'suggestion.arrange.applyReduced' : 'suggestion.arrange.apply');
    return <Button label={label} onPress={applyLayout} />;
  }

  return (
    <SuggestionFrame title={t('suggestion.arrange.title')} footer={renderFooter()}>
      {starterName && outline.length > 0 && (
        <SegmentedControl
          label={t('starter.open')}
          options={starterNames.map((value) => ({ value, label: t(`starter.names.${value}`) }))}
          value={starterName}
          onChange={setStarterName}
          className="-mb-1"
        />
      )}
      {obstacle && <ObstacleNotice obstacle={obstacle} />}
      {isSearching && !layout && (
        <SearchProgress
          label={t('suggestion.arrange.searching')}
          progress={progress}
          className="min-h-[196px]"
        />
      )}
      {layout && !obstacle && (
        <>
          <LayoutChoices
            {...{ plan, layouts, selectedIndex, isSearching }}
            onSelect={setChosenIndex}
          />
          <FindingList
            findings={getLayoutFindings(layout, plan, getName, formatter)}
            className="min-h-[68px]"
          />
        </>
      )}
    </SuggestionFrame>
  );
}
