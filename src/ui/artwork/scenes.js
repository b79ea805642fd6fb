// babel-plugin-inline-import replaces each import with the text of the file. Metro and Jest cache
// the result by the content of this module, so clear their caches after editing a scene.
import bigBen from '../../../assets/scenes/big-ben.svg';
import bridge from '../../../assets/scenes/bridge.svg';
import castle from '../../../assets/scenes/castle.svg';
import christTheRedeemer from '../../../assets/scenes/christ-the-redeemer.svg';
import church from '../../../assets/scenes/church.svg';
import coast from '../../../assets/scenes/coast.svg';
import colosseum from '../../../assets/scenes/colosseum.svg';
import desert from '../../../assets/scenes/desert.svg';
import diner from '../../../assets/scenes/diner.svg';
import dubrovnikWalls from '../../../assets/scenes/dubrovnik-walls.svg';
import eiffelTower from '../../../assets/scenes/eiffel-tower.svg';
import empireState from '../../../assets/scenes/empire-state.svg';
import forbiddenCity from '../../../assets/scenes/forbidden-city.svg';
import goldenGate from '../../../assets/scenes/golden-gate.svg';
import griffithObservatory from '../../../assets/scenes/griffith-observatory.svg';
import hobbiton from '../../../assets/scenes/hobbiton.svg';
import hotel from '../../../assets/scenes/hotel.svg';
import landmark from '../../../assets/scenes/landmark.svg';
import louvre from '../../../assets/scenes/louvre.svg';
import museum from '../../../assets/scenes/museum.svg';
import nature from '../../../assets/scenes/nature.svg';
import palace from '../../../assets/scenes/palace.svg';
import park from '../../../assets/scenes/park.svg';
import petra from '../../../assets/scenes/petra.svg';
import square from '../../../assets/scenes/square.svg';
import stPauls from '../../../assets/scenes/st-pauls.svg';
import station from '../../../assets/scenes/station.svg';
import statueOfLiberty from '../../../assets/scenes/statue-of-liberty.svg';
import street from '../../../assets/scenes/street.svg';
import studio from '../../../assets/scenes/studio.svg';
import sydneyOperaHouse from '../../../assets/scenes/sydney-opera-house.svg';
import temple from '../../../assets/scenes/temple.svg';
import tokyoTower from '../../../assets/scenes/tokyo-tower.svg';
import towerBridge from '../../../assets/scenes/tower-bridge.svg';
import treviFountain from '../../../assets/scenes/trevi-fountain.svg';

export const SCENES = new Map([
  ['big-ben', bigBen],
  ['bridge', bridge],
  ['castle', castle],
  ['christ-the-redeemer', christTheRedeemer],
  ['church', church],
  ['coast', coast],
  ['colosseum', colosseum],
  ['desert', desert],
  ['diner', diner],
  ['dubrovnik-walls', dubrovnikWalls],
  ['eiffel-tower', eiffelTower],
  ['empire-state', empireState],
  ['forbidden-city', forbiddenCity],
  ['golden-gate', goldenGate],
  ['griffith-observatory', griffithObservatory],
  ['hobbiton', hobbiton],
  ['hotel', hotel],
  ['landmark', landmark],
  ['louvre', louvre],
  ['museum', museum],
  ['nature', nature],
  ['palace', palace],
  ['park', park],
  ['petra', petra],
  ['square', square],
  ['st-pauls', stPauls],
  ['station', station],
  ['statue-of-liberty', statueOfLiberty],
  ['street', street],
  ['studio', studio],
  ['sydney-opera-house', sydneyOperaHouse],
  ['temple', temple],
  ['tokyo-tower', tokyoTower],
  ['tower-bridge', towerBridge],
  ['trevi-fountain', treviFountain],
]);
