import AreaRow from './AreaRow';
import LocationRow from './LocationRow';
import ShowRow from './ShowRow';

/** The row for a `record` of 'locations', 'shows' or 'areas'. */
export default function CatalogRow({ collection, record, ...rowProps }) {
  if (collection === 'locations') {
    return <LocationRow location={record} {...rowProps} />;
  }
  return collection === 'shows' ? (
    <ShowRow show={record} {...rowProps} />
  ) : (
    <AreaRow area={record} {...rowProps} />
  );
}
