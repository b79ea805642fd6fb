import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useRecords } from '../../../sync/hooks';
import { getCollectionSelector } from '../../../sync/userDataSlice';
import { mergeSavedRecord } from '../savedPages';

/** Reads the record and links of a LOCATION_PAGE or SHOW_PAGE, and updates its saved summary. */
export function usePageQueries({ collection, getRecordSpec, getLinksSpec, toSavedFields }, id) {
  const dispatch = useDispatch();
  const query = useRecords(getRecordSpec(id));
  const { data, error, refetch } = useRecords(getLinksSpec(id));
  // Without `isFetching`, a revalidation that changes nothing does not render the page again.
  const linksQuery = useMemo(() => ({ data, error, refetch }), [data, error, refetch]);
  const isSaved = useSelector((state) => id in getCollectionSelector(collection)(state));
  useEffect(() => {
    if (isSaved && query.data !== undefined) {
      dispatch(mergeSavedRecord(collection, id, toSavedFields(query.data)));
    }
  }, [collection, dispatch, id, isSaved, query.data, toSavedFields]);
  return { query, linksQuery };
}
