export type {
  LayoutSite,
  LayoutWarning,
  WarningSeverity,
  WarningType,
} from './model/layoutWarning';
export {
  checkLayout,
  findAddedWarnings,
  getSeverityByItem,
  getWarningKey,
  groupWarningsByItem,
} from './util/checkLayout';
export { formatWarning } from './util/formatWarning';
export { createPlacementChecker } from './util/placementChecker';
export { layoutRules } from './util/rules';
export {
  getDownwindRotation,
  getWindAlignment,
  getWindLevel,
  hasRainWarning,
  hasWindWarning,
  type Wind,
} from './util/wind';
