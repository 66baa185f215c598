import { createContext, use, useState } from 'react';
import { View } from 'react-native';

import { prominentFontScale, Text } from '~/components/ui';
import { createToolState, useEditor } from '~/features/editor';
import type { PlacedItem } from '~/features/plan';
import { formatNameList } from '~/features/suggestion';
import type { SunSite } from '~/features/sun';
import { useFormatter } from '~/hooks/useFormatter';
import { useAnnouncement } from '~/hooks/useScreenReader';
import { useTaskResult } from '~/hooks/useTaskResult';
import { getCoordinates } from '~/lib/coordinates';

import type { ArrivalReport, MissingInput } from '../model/arrival';
import { formatCampSummary, measureCamp } from '../util/campSummary';

/** On a short screen, the Sun sheet has room for the sentence and grows for the notes. */
const noteHeightPx = 18;
const maxUnscrolledNoteCount = 2;

/** Provided above the editor, for the visit that follows "I'm here now". */
export const ArrivalReportContext = createContext<ArrivalReport | undefined>(undefined);

function measureEditedCamp(camp: SunSite & { items: PlacedItem[]; timeMs: number }) {
  return measureCamp(camp, camp.items, camp.timeMs);
}

/**
 * Measures the camp again after each edit. The sentence follows the position and north, and there
 * is no text while moved items would change it.
 */
function useNoticeText(report: ArrivalReport | undefined) {
  const formatter = useFormatter();
  const { t } = formatter;
  const camp = useEditor(({ details, document }) => {
    const { lat, lon, tripDate, northBearing, horizonDeg } = details;
    return report && { lat, lon, tripDate, northBearing, horizonDeg, items: document.items };
  });
  const [arrangedCamp] = useState(camp);
  const isEdited = camp !== arrangedCamp;
  const editedCamp = report && camp && isEdited ? { ...camp, timeMs: report.timeMs } : null;
  const { result } = useTaskResult(measureEditedCamp, editedCamp);
  const summary = isEdited ? result : report?.summary;
  if (!report?.summary || !summary || !camp) return null;

  const coordinates = getCoordinates(camp);
  const sentence = formatCampSummary(summary, coordinates, formatter);
  const arrangedSentence = formatCampSummary(report.summary, coordinates, formatter);
  if (camp.items !== arrangedCamp?.items && sentence !== arrangedSentence) return null;

  // A position that came after the arrangement brings no north, and moves no item.
  const notes = report.missingInputs
    .flatMap((input): MissingInput[] =>
      input === 'position' && coordinates ? ['north', 'sun'] : [input],
    )
    .filter((input) => input !== 'north' || camp.northBearing === 0)
    .map((input) => t(`hereNow.missing.${input}`));
  if (report.omittedNames.length > 0) {
    notes.unshift(t('hereNow.omitted', { names: formatNameList(report.omittedNames, t) }));
  }
  return { sentence, notes };
}

function useArrivalState() {
  const text = useNoticeText(use(ArrivalReportContext));
  const isSunOpen = useEditor((state) => state.overlaySheet === 'sun');
  const noteCount = text && isSunOpen ? Math.min(text.notes.length, maxUnscrolledNoteCount) : 0;
  return { text, output: { sheetLimitGainPx: noteCount * noteHeightPx } };
}

export const [ArrivalProvider, useArrival] = createToolState(useArrivalState);

export function ArrivalNotice() {
  const { text } = useArrival();
  useAnnouncement([text?.sentence, ...(text?.notes ?? [])]);
  if (!text) return null;
  return (
    <View className="my-0.5 rounded-field bg-accent px-3 py-1.5">
      <Text variant="secondary" maxFontSizeMultiplier={prominentFontScale} className="font-bold">
        {text.sentence}
      </Text>
      {text.notes.map((note) => (
        <Text key={note} variant="secondary" maxFontSizeMultiplier={prominentFontScale}>
          {note}
        </Text>
      ))}
    </View>
  );
}
