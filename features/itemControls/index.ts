export { ColorPicker } from './components/ColorPicker';
export { HouseholdPicker } from './components/HouseholdPicker';
export { OwnerPicker } from './components/OwnerPicker';
export { LabelDialog } from './components/LabelDialog';
export { SaveToGearButton } from './components/SaveToGearButton';
export { SizeButton } from './components/SizeButton';
export { TypePicker } from './components/TypePicker';
export { describeItem, formatPosition, getItemTitle } from './util/itemDescriptions';
