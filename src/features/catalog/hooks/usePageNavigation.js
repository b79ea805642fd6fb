import { useNavigation } from '@react-navigation/native';

/** Pages are pushed, so that Back retraces a path through several locations and shows. */
export function usePageNavigation() {
  const navigation = useNavigation();
  return {
    openLocation: ({ id }) => navigation.push('Location', { locationId: id }),
    openShow: ({ id }) => navigation.push('Show', { showId: id }),
  };
}
