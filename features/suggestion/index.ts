export { SuggestionCard } from './components/SuggestionCard';
export type { Placement } from './model/suggestion';
export {
  findBlocker,
  findDefaultItem,
  getBestSpotOutcome,
  getTarpOutcome,
  hasSuggestions,
  type Blocker,
  type EmptyReason,
  type SuggestionOutcome,
} from './util/suggestionOutcome';
export { searchPlacements } from './util/searchPlacements';
