export { SuggestionCard } from './components/SuggestionCard';
export { layoutGoals, type ArrangeObstacle, type CampLayout } from './model/campLayout';
export type { SpotGoal } from './model/suggestion';
export { getAimTargets, getTargetAt, pointTargetId } from './util/aimTargets';
export { aimTarp, type TarpAim } from './util/aimTarp';
export { arrangeCamp, type ArrangeInput } from './util/arrangeCamp';
export { describeSuggestion, type DescribedPlacement } from './util/describeSuggestion';
export { findArrangeObstacle } from './util/findArrangeObstacle';
export {
  formatNameList,
  getAimFindings,
  getLayoutFindings,
  getTurnFindings,
  type Finding,
} from './util/findings';
export { replaceItems } from './util/itemUnit';
export { rotateShelters } from './util/rotateShelters';
export { searchPlacements, type Suggestion } from './util/searchPlacements';
export {
  findBlocker,
  findDefaultItem,
  getOfferedSuggestions,
  hasBestSpot,
  type Blocker,
  type EmptyReason,
} from './util/suggestionOutcome';
