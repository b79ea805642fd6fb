import { StyleSheet } from 'react-native';
import Artwork from '../../../ui/artwork/Artwork';
import Picture from '../../../ui/Picture';
import { getLocationScene } from '../getLocationScene';

/** The first photo of a location or summary, or the photo at `url`, over the location's scene. */
export default function LocationPicture({ location, url, ...pictureProps }) {
  return (
    <Picture
      url={url ?? location.photo_url ?? location.photos?.[0]}
      fallback={
        <Artwork
          scene={getLocationScene(location)}
          seed={location.id}
          style={StyleSheet.absoluteFill}
        />
      }
      {...pictureProps}
    />
  );
}
