/** The drop shadow of a control over the canvas. */
export const floatingShadow = { boxShadow: '0 1px 8px rgba(11, 17, 14, 0.14)' };
