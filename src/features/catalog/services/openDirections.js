import { buildDestinationUrl } from '@setward/domain/mapLinks';
import { Platform } from 'react-native';
import { openExternalUrl } from '../../../ui/openExternalUrl';

/** Opens directions to `point` in the phone's maps app. */
export function openDirections(point) {
  return openExternalUrl(buildDestinationUrl(point, Platform.OS));
}
