import { useMemo } from 'react';

import { Button } from '~/components/ui';
import {
  TapPointActions,
  useCanvasTap,
  useEditorActions,
  useEditorPlan,
  useItems,
} from '~/features/editor';
import { getAimFindings, replaceItems } from '~/features/suggestion';
import { useFormatter } from '~/hooks/useFormatter';
import { useTranslation } from '~/hooks/useTranslation';
import { getCoordinates } from '~/lib/coordinates';

import { useAim, type Aim } from '../../hooks/useAim';
import { useMoveItems, usePreview } from '../../hooks/usePreview';
import { FindingList } from '../FindingList';
import { SearchProgress, SuggestionFrame } from '../SuggestionFrame';
import { BlockerPrompt, EmptyNotice } from '../SuggestionNotices';
import { PeriodControls, TargetChooser } from './AimControls';

/** Three findings, so that the canvas does not refit between two searches. */
const resultHeightClass = 'min-h-[68px]';

function AimResult({ tarp, target, period, result, progress, drawnSun }: Aim) {
  const formatter = useFormatter();
  const { t, formatSiteTime } = formatter;
  const coordinates = getCoordinates(useEditorPlan());

  if (!target) return <EmptyNotice reason="noTarget" item={tarp} />;
  if (!result) {
    const label = t('suggestion.searching.shade');
    return <SearchProgress label={label} progress={progress} className={resultHeightClass} />;
  }
  if (!result.ok)
    return <EmptyNotice reason={result.reason} item={tarp} className={resultHeightClass} />;

  const time = period === 'time' && drawnSun ? drawnSun.time : null;
  const findings = getAimFindings(result.aim, time, { formatter, coordinates });
  const drawnTime = !time && drawnSun && formatSiteTime(drawnSun.time, coordinates);
  const hint = drawnTime
    ? t('suggestion.aim.drawnAt', { time: drawnTime })
    : t('suggestion.aim.hint');
  return (
    <FindingList
      findings={[...findings, { kind: 'note', text: hint }]}
      className={resultHeightClass}
    />
  );
}

export function AimSheet() {
  const { t } = useTranslation();
  const items = useItems();
  const { closeSheet, selectItem } = useEditorActions();
  const moveItems = useMoveItems();
  const aim = useAim();
  const { tarp, target, blocker, result, drawnSun } = aim;
  const previewItems = useMemo(() => {
    if (!tarp || !result?.ok) return undefined;
    const { x, y, rotation } = result.aim;
    return replaceItems(items, [{ ...tarp, x, y, rotation }]);
  }, [items, tarp, result]);
  usePreview({ items: previewItems, target, solarPosition: drawnSun?.solarPosition });
  useCanvasTap(aim.setTarget);

  function applyAim() {
    if (!tarp || !previewItems) return;
    moveItems(previewItems);
    closeSheet();
    selectItem(tarp.id);
  }

  const title = t('suggestion.aim.title');
  if (blocker || !tarp) {
    return (
      <SuggestionFrame title={title}>
        <BlockerPrompt reason={blocker ?? 'noItem'} item={tarp} />
      </SuggestionFrame>
    );
  }
  return (
    <SuggestionFrame
      title={title}
      chooser={<TargetChooser {...aim} tarp={tarp} />}
      footer={
        <Button label={t('suggestion.aim.apply')} disabled={!previewItems} onPress={applyAim} />
      }
    >
      <PeriodControls {...aim} />
      <TapPointActions>
        <AimResult {...aim} />
      </TapPointActions>
    </SuggestionFrame>
  );
}
