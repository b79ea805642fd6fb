// Converts an entry of shows.json to TMDB's reply formats. No entry has images, so the app draws
// its own posters and avatars.
const LANGUAGE_TAGS = {
  en: 'en-US',
  es: 'es-ES',
  fr: 'fr-FR',
  pt: 'pt-BR',
  'zh-Hans': 'zh-CN',
  ja: 'ja-JP',
};
const CREATOR_JOB = 'Creator';

function getTitleField(show) {
  return show.tmdb_type === 'movie' ? 'title' : 'name';
}

function toTranslations(show) {
  return Object.entries(LANGUAGE_TAGS).map(([locale, languageTag]) => {
    const [language, region] = languageTag.split('-');
    return {
      iso_639_1: language,
      iso_3166_1: region,
      data: {
        [getTitleField(show)]: show.titles[locale] ?? '',
        overview: show.overviews[locale] ?? '',
      },
    };
  });
}

function toCreditFields(show) {
  const names = [...show.cast, ...show.crew].map(([name]) => name);
  const toPerson = (name) => ({ id: names.indexOf(name) + 1, name, profile_path: null });
  const cast = show.cast.map(([name, character], order) => ({
    ...toPerson(name),
    character,
    order,
  }));
  const crew = show.crew.map(([name, job]) => ({ ...toPerson(name), job }));
  if (show.tmdb_type === 'movie') {
    return { credits: { cast, crew } };
  }
  return {
    created_by: crew.filter(({ job }) => job === CREATOR_JOB).map(({ name }) => toPerson(name)),
    aggregate_credits: {
      cast: cast.map(({ character, ...person }) => ({
        ...person,
        roles: [{ character, episode_count: 1 }],
        total_episode_count: 1,
      })),
      crew: crew
        .filter(({ job }) => job !== CREATOR_JOB)
        .map(({ job, ...person }) => ({
          ...person,
          jobs: [{ job, episode_count: 1 }],
          total_episode_count: 1,
        })),
    },
  };
}

export function toSearchResult(show) {
  const dateField = show.tmdb_type === 'movie' ? 'release_date' : 'first_air_date';
  return {
    id: show.tmdb_id,
    media_type: show.tmdb_type,
    [getTitleField(show)]: show.titles.en,
    [`original_${getTitleField(show)}`]: show.title ?? show.titles.en,
    [dateField]: show.year ? `${show.year}-01-01` : '',
    original_language: 'en',
    overview: show.overviews.en,
    poster_path: null,
  };
}

/** `appendedParts` are the names in the request's `append_to_response`. */
export function toDetailsReply(show, appendedParts) {
  const { created_by: creators, ...credits } = toCreditFields(show);
  const parts = { ...credits, translations: { translations: toTranslations(show) } };
  return {
    ...toSearchResult(show),
    created_by: creators,
    genres: show.genres.map((name, index) => ({ id: index + 1, name })),
    ...Object.fromEntries(appendedParts.map((name) => [name, parts[name]])),
  };
}
