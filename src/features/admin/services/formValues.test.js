import { locationFormSchema, showFormSchema } from '@setward/domain/schemas/locationForm';
import { resolveShowId, toFormValues, toLinkValues } from './formValues';
import { mergeFormValues } from './mergeFormValues';

const FIELDS = {
  name: 'Old Lighthouse',
  story: 'Built in 1862.',
  fun_facts: ['It has 168 steps.'],
  lat: 58.515612345,
  lng: -1e-7,
  city: 'Ness',
  country_code: 'GB',
  tourist_info: { hours: 'Daytime', access: 'By road', best_time: 'June', fee: 'Free' },
  photos: ['https://img.test/a.jpg', 'https://img.test/b.jpg'],
  photo_credits: ['Ann', ''],
  category: 'coast',
  artwork: null,
  is_visitable: true,
  aliases: ['Le vieux phare', '古い灯台'],
  source_url: 'https://source.test/page',
};
const LINK = {
  show: { id: 'S1', title: 'The Keeper' },
  scene_note: 'A storm.',
  season: 0,
  episode: null,
};
const BASE = toFormValues({ location: FIELDS, links: [LINK] });

function parseForm(values) {
  return locationFormSchema.safeParse({ ...BASE, ...values });
}

function mergeEdits(localEdits, remoteEdits) {
  return mergeFormValues(BASE, { ...BASE, ...localEdits }, { ...BASE, ...remoteEdits });
}

test('parses an unedited form to the stored location', () => {
  expect(parseForm({}).data).toEqual({ fields: FIELDS, links: [LINK] });
});

test.each([
  ' 48.5, -2.25 ',
  '(48.5,-2.25)',
  '48,5; -2,25',
  '48°30′N 2°15′W',
  '４８．５，－２．２５',
])('parses the position %s', (position) => {
  expect(parseForm({ position }).data.fields).toMatchObject({ lat: 48.5, lng: -2.25 });
});

test.each([
  ['position', { position: '' }],
  ['position', { position: 'Paris' }],
  ['positionRange', { position: '139.69, 35.68' }],
  ['positionZero', { position: '0, 0' }],
  ['webAddress', { source_url: 'www.source.test' }],
  ['aliases', { aliases: 'a'.repeat(201) }],
  ['number', { links: [{ ...BASE.links[0], season: '1.5' }] }],
  ['listTooLong', { fun_facts: Array(21).fill({ text: 'Fact' }) }],
])('reports the message %s for case %#', (messageName, values) => {
  expect(parseForm(values).error.issues.map(({ params }) => params.messageKey)).toEqual([
    `admin.validation.${messageName}`,
  ]);
});

test('drops blank and repeated lines, and accepts full-width digits', () => {
  const { fields, links } = parseForm({
    aliases: ' Phare \r\n\nPhare',
    fun_facts: [{ text: ' ' }],
    links: [{ ...BASE.links[0], season: ' ０３ ' }],
  }).data;
  expect([fields.aliases, fields.fun_facts, links[0].season]).toEqual([['Phare'], [], 3]);
  expect(showFormSchema.parse({ title: 'Fog', year: '', media_type: 'tv' }).year).toBeNull();
});

test('merges edits to different fields and list items without a conflict', () => {
  const newLink = toLinkValues({ show: { title: 'Fog', media_type: 'movie' } });
  const remoteLink = { ...BASE.links[0], episode: '4' };
  const creditedPhoto = { ...BASE.photos[1], credit: 'Bo' };
  const { values, conflicts } = mergeEdits(
    {
      tourist_info: { ...BASE.tourist_info, fee: 'Ticketed' },
      links: [newLink, ...BASE.links],
      photos: [BASE.photos[0], creditedPhoto],
    },
    {
      tourist_info: { ...BASE.tourist_info, hours: 'Mornings' },
      links: [remoteLink],
      photos: [BASE.photos[1], BASE.photos[0]],
      fun_facts: [],
    },
  );
  expect(conflicts).toEqual([]);
  expect(values).toEqual({
    ...BASE,
    tourist_info: { ...BASE.tourist_info, fee: 'Ticketed', hours: 'Mornings' },
    links: [newLink, remoteLink],
    photos: [creditedPhoto, BASE.photos[0]],
    fun_facts: [],
  });
});

test('keeps the local text where both sides changed a value, and reports the remote one', () => {
  const localLink = { ...BASE.links[0], scene_note: 'A rescue.' };
  const { values, conflicts } = mergeEdits(
    { name: 'Same', story: 'Local', links: [localLink] },
    { name: 'Same', story: 'Remote', links: [] },
  );
  expect(values).toMatchObject({ name: 'Same', story: 'Local', links: [localLink] });
  expect(conflicts).toEqual([
    { path: 'story', local: 'Local', remote: 'Remote', alternative: 'Remote' },
    { path: 'links', local: [localLink], remote: [], alternative: [] },
  ]);
});

test('treats a described show and its stored record as one link', () => {
  const show = { title: 'Fog', media_type: 'movie', year: 1980 };
  const { values, conflicts } = mergeEdits(
    { links: [toLinkValues({ show })] },
    { links: [toLinkValues({ show: { ...show, id: resolveShowId(show) } })] },
  );
  expect([values.links.length, conflicts]).toEqual([1, []]);
});
