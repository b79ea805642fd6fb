/** `path` is the name of a field of the location editor. */
export function getFieldLabel(t, path) {
  const [name, touristField] = path.split('.');
  return touristField ? t(`locations.touristInfo.${touristField}`) : t(`admin.field.${name}`);
}

function formatLink({ show, scene_note, season, episode }, t) {
  return [
    show.title,
    season && t('locations.season', { season }),
    episode && t('locations.episode', { episode }),
    scene_note,
  ]
    .filter(Boolean)
    .join(' · ');
}

const VALUE_FORMATTERS = {
  category: (category, t) => t(`admin.category.${category}`),
  // The catalog can name a scene that was added after this release.
  artwork: (scene, t) => t([`admin.artwork.${scene}`, 'admin.editor.categoryArtwork']),
  country_code: (code, t, { formatCountry }) => formatCountry(code) || t('admin.editor.notSet'),
  photos: (photos) => photos.map(({ credit }) => credit).join('\n'),
  links: (links, t) => links.map((link) => formatLink(link, t)).join('\n'),
};

export function formatFieldValue(t, formatters, path, value) {
  return VALUE_FORMATTERS[path]?.(value, t, formatters) ?? value;
}
