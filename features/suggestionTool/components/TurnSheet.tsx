import { Button } from '~/components/ui';
import { useEditorActions, useEditorPlan, useItems } from '~/features/editor';
import { getTurnFindings, rotateShelters } from '~/features/suggestion';
import { useFormatter } from '~/hooks/useFormatter';

import { useItemNames } from '../hooks/useItemNames';
import { useMoveItems, usePreview } from '../hooks/usePreview';
import { useSearch, useSearchPlan } from '../hooks/useSearch';
import { FindingList } from './FindingList';
import { SearchProgress, SuggestionFrame } from './SuggestionFrame';

/** Previews the shelters turned to the current wind. It opens from Weather and returns there when done. */
export function TurnSheet() {
  const formatter = useFormatter();
  const { t } = formatter;
  const plan = useSearchPlan();
  const { wind } = useEditorPlan();
  const items = useItems();
  const { openSheet, updateRecord } = useEditorActions();
  const getName = useItemNames();
  const moveItems = useMoveItems();
  const { result, progress } = useSearch(rotateShelters, { plan, items });
  usePreview({ items: result?.items });
  const returnToWeather = () => openSheet('weather');

  function applyTurn() {
    if (!result) return;
    // A later forecast is compared with the wind that the shelters were turned to.
    updateRecord({ plan: { wind } });
    moveItems(result.turned);
    returnToWeather();
  }

  const footer =
    result?.turned.length === 0 ? (
      <Button label={t('suggestion.turn.back')} variant="secondary" onPress={returnToWeather} />
    ) : (
      <Button label={t('suggestion.turn.apply')} disabled={!result} onPress={applyTurn} />
    );
  return (
    <SuggestionFrame title={t('suggestion.turn.title')} footer={footer}>
      {result ? (
        <FindingList findings={getTurnFindings(result, getName, formatter)} className="min-h-12" />
      ) : (
        <SearchProgress
          label={t('suggestion.turn.searching')}
          progress={progress}
          className="min-h-12"
        />
      )}
    </SuggestionFrame>
  );
}
