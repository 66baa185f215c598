export { Palette } from './components/Palette';
export { usePlacementPress } from './hooks/usePlacementPress';
