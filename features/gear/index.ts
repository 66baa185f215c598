export { gearRecordType, type GearItem } from './model/gearItem';
