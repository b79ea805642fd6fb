import { startReportConfirmation, submitReport } from './reportCommand';

export const communityFeature = {
  commands: [submitReport],
  start: startReportConfirmation,
};
