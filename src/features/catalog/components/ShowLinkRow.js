import SceneNote from './SceneNote';
import ShowRow from './ShowRow';

/** A show that was filmed at a location, with its scene. */
export default function ShowLinkRow({ link, onPress }) {
  return (
    <ShowRow show={link.show} posterWidth={56} onPress={onPress}>
      <SceneNote link={link} />
    </ShowRow>
  );
}
