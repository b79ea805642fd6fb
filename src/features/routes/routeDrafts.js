import { deleteLocalRecord, saveLocalRecord } from '../../sync/userDataSlice';
import { ROUTE_DRAFTS } from './routeSelectors';

export function saveDraft({ id, name, stop_ids }, updatedAtMs = Date.now()) {
  return saveLocalRecord(ROUTE_DRAFTS, { id, name, stop_ids, updated_at: updatedAtMs });
}

export function deleteDraft(routeId) {
  return deleteLocalRecord(ROUTE_DRAFTS, routeId);
}
