import ErrorNotice from '../../../ui/ErrorNotice';
import Skeleton from '../../../ui/Skeleton';

/** The loading or error state of the links section of a page. */
export default function LinksPlaceholder({ query: { error, refetch }, rowCount }) {
  return error ? <ErrorNotice error={error} onRetry={refetch} /> : <Skeleton rowCount={rowCount} />;
}
