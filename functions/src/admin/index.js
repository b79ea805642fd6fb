export { listReports } from './listReports.js';
export { saveLocation, setLocationState } from './locations.js';
export { resolveReport } from './resolveReport.js';
export { searchTmdbShows } from './searchTmdbShows.js';
export { listSuspendedMembers, setMemberSuspension } from './suspensions.js';
