/** "Season 2 · Episode 4", or '' for a link that has neither. */
export function formatEpisode(t, { season, episode }) {
  return [
    Number.isInteger(season) && t('locations.season', { season }),
    Number.isInteger(episode) && t('locations.episode', { episode }),
  ]
    .filter(Boolean)
    .join(' · ');
}
