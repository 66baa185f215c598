export { gearRecordType, type GearItem } from './model/gearItem';
export { useGearLibrary } from './store/useGearLibrary';
export { getGearTemplate } from './util/gearTemplate';
