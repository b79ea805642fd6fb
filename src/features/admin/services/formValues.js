import { getShowId } from '@setward/domain/catalogIds';
import { locationFieldsSchema } from '@setward/domain/schemas/catalog';
import pick from 'lodash/pick';

const UNCONVERTED_FIELDS = [
  'name',
  'story',
  'city',
  'country_code',
  'tourist_info',
  'category',
  'artwork',
  'is_visitable',
  'source_url',
];
const DEFAULT_FIELDS = locationFieldsSchema.omit({ name: true, lat: true, lng: true }).parse({});

export const NEW_LOCATION = {
  location: { ...DEFAULT_FIELDS, name: '', state: 'draft', updated_at: null },
  links: [],
};

export function formatPoint({ lat, lng }) {
  return `${lat}, ${lng}`;
}

/** Returns the id that `show` has in the catalog, or will have once it is saved. */
export function resolveShowId(show) {
  return show.id ?? getShowId(show);
}

export function toLinkValues({ show, scene_note = '', season, episode }) {
  return { show, scene_note, season: String(season ?? ''), episode: String(episode ?? '') };
}

/** The inverse of locationFormSchema. */
export function toFormValues({ location, links }) {
  return {
    ...pick(location, UNCONVERTED_FIELDS),
    position: location.lat === undefined ? '' : formatPoint(location),
    photos: location.photos.map((url, index) => ({
      url,
      credit: location.photo_credits[index],
      file: null,
    })),
    fun_facts: location.fun_facts.map((text) => ({ text })),
    aliases: location.aliases.join('\n'),
    links: links.map(toLinkValues),
  };
}
