export { GroupTrip } from './components/GroupTrip';
export { MyHouseholdCard } from './components/MyHouseholdCard';
export { useShareTripText } from './hooks/useShareTripText';
export { formatGroupSummary, getMyShare, seedGroupGear } from './util/groupGear';
export { addShare } from './util/shareChecklist';
