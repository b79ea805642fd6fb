import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useRecords } from '../../../sync/hooks';
import { getCollectionSelector } from '../../../sync/userDataSlice';
import { mergeSavedRecord } from '../savedPages';

/** Reads the record of a LOCATION_PAGE or SHOW_PAGE, and updates its saved summary, if any. */
export function usePageRecord({ collection, getRecordSpec, toSavedFields }, id) {
  const dispatch = useDispatch();
  const query = useRecords(getRecordSpec(id));
  const isSaved = useSelector((state) => id in getCollectionSelector(collection)(state));
  useEffect(() => {
    if (isSaved && query.data !== undefined) {
      dispatch(mergeSavedRecord(collection, id, toSavedFields(query.data)));
    }
  }, [collection, dispatch, id, isSaved, query.data, toSavedFields]);
  return query;
}
