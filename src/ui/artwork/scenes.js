// babel-plugin-inline-import replaces each import with the text of the file.
import castle from '../../../assets/scenes/castle.svg';
import stPauls from '../../../assets/scenes/st-pauls.svg';
import station from '../../../assets/scenes/station.svg';
import street from '../../../assets/scenes/street.svg';
import towerBridge from '../../../assets/scenes/tower-bridge.svg';

export const SCENES = new Map([
  ['castle', castle],
  ['st-pauls', stPauls],
  ['station', station],
  ['street', street],
  ['tower-bridge', towerBridge],
]);
