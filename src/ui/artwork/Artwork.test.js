import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import Artwork from './Artwork';
import { pickBySeed } from '../pickBySeed';
import { PALETTE_NAMES, PALETTES } from './palettes';
import { SCENES } from './scenes';

function renderImageProps(props) {
  render(<Artwork {...props} />);
  return screen.UNSAFE_getByType(Image).props;
}

function renderSvgText(props) {
  return atob(renderImageProps(props).source.uri.replace('data:image/svg+xml;base64,', ''));
}

test('selects the palette from seed unless palette is set', () => {
  const seed = 'alnwick-castle';
  const seedColor = PALETTES[pickBySeed(PALETTE_NAMES, seed)].skyTop;
  expect(renderSvgText({ scene: 'castle', seed })).toContain(seedColor);
  for (const [palette, { skyTop }] of Object.entries(PALETTES)) {
    expect(renderSvgText({ scene: 'castle', seed, palette })).toContain(skyTop);
  }
});

test.each(['volcano', null, undefined])('renders the street scene for scene=%s', (scene) => {
  expect(renderSvgText({ scene })).toBe(SCENES.get('street'));
});

test('reuses the image source for the same scene and palette', () => {
  const props = { scene: 'coast', palette: 'teal' };
  expect(renderImageProps(props).source).toBe(renderImageProps(props).source);
});

test('is hidden from screen readers', () => {
  expect(renderImageProps({ scene: 'park' })).toMatchObject({
    accessible: false,
    'aria-hidden': true,
  });
});
