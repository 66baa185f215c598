import type { ComponentType } from 'react';

import type { Sheet } from '../model/editorState';

/** The content of each sheet. The frame around it is `DockedSheet`. */
export const sheetComponents: Partial<Record<Sheet, ComponentType>> = {
  // outline
  // place
  // select
  // checkLayout

  // sun

  // weather
};
