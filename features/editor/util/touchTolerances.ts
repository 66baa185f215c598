/** A touch that stays within this distance of its start is a tap. */
export const dragThresholdPx = 8;

/** Every handle, and every item however small it is drawn, has a target at least this wide. */
export const minTargetSizePx = 44;
export const targetRadiusPx = minTargetSizePx / 2;

export const edgeTolerancePx = 14;
export const edgeLengthLabelSizePx = { width: 56, height: 24 };

/** From the selection frame to the centre of the rotate handle. */
export const rotateHandleOffsetPx = 32;
export const rotateHandleRadiusPx = 14;
export const resizeHandleRadiusPx = 6;
export const selectionPaddingPx = 6;
export const alignmentTolerancePx = 5;

export const defaultVertexStepM = 0.5;
export const sizeStepM = 0.1;
export const rotationStepDeg = 15;
