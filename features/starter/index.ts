export { StarterDialog } from './components/StarterDialog';
export {
  starterLayouts,
  starterNames,
  type Layout,
  type StarterName,
} from './model/starterLayouts';
export { createStarterLayout, fitLayoutToOutline } from './util/starterPlacement';
export { createGroupLayout, groupHouseholdCounts } from './model/groupLayout';
export { getStarterGroup, hasUserInput } from './util/starterHouseholds';
