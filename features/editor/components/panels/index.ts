export { CheckLayoutPanel } from './CheckLayoutPanel';
export { OutlinePanel } from './outline/OutlinePanel';
export { VertexList } from './outline/VertexList';
export { PlacePanel } from './PlacePanel';
export { SelectPanel } from './SelectPanel';
