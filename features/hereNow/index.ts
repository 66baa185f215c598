import type { EditorTool } from '~/features/editor';

import { ArrivalNotice, ArrivalProvider } from './components/ArrivalNotice';

export { ArrivalReportContext } from './components/ArrivalNotice';
export { HereNowFlow } from './components/HereNowFlow';
export type { ArrivalReport } from './model/arrival';

export const arrivalTool: EditorTool = {
  sheets: {},
  providers: [ArrivalProvider],
  SunNotice: ArrivalNotice,
};
