export { useGazetteerIndex } from './hooks/useGazetteerIndex';
export { findNearestPlace } from './util/findNearestPlace';
export { formatPlaceName, type Place } from './util/indexFormat';
