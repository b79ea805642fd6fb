import { pickBySeed } from '../../ui/pickBySeed';

// "landmark" is the default category, so a list can hold many in a row.
const LANDMARK_SCENES = ['landmark', 'square', 'street', 'museum', 'palace'];

export function getLocationScene({ id = '', artwork, category }) {
  return artwork ?? (category === 'landmark' ? pickBySeed(LANDMARK_SCENES, id) : category);
}
