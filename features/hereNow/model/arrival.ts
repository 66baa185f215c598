import type { CompassPoint } from '~/lib/geometry/angle';

/** What the camp was arranged without. */
export type MissingInput = 'position' | 'north' | 'forecast' | 'sun' | 'daylight';

/** The facts of the camp's one-sentence summary. */
export interface CampSummary {
  /** The largest tarp, or else the largest tent. */
  subject: 'tarp' | 'tent';
  /** The subject's centre as seen from the centre of `item`. Null when there is no such item. */
  offset: { item: 'table' | 'tent'; distanceM: number; direction: CompassPoint } | null;
  /** Where a tarp's low edge or a tent's door points. */
  edgeDirection: CompassPoint;
  /**
   * The shade of the table that a tarp is measured from, or else of the subject. `startMs` is null
   * when the shade has begun at the arrival time, and `endMs` when it lasts until sunset.
   */
  shade: { startMs: number | null; endMs: number | null } | null;
}

/** What the editor tells the camper about a camp that was just arranged. Holds only JSON values. */
export interface ArrivalReport {
  timeMs: number;
  summary: CampSummary | null;
  missingInputs: MissingInput[];
  /** The names of the items that the pitch had no room for. */
  omittedNames: string[];
}
