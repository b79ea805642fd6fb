/** "Skyfall, Paddington +9" */
export function formatShowTitles(t, { show_titles: titles, show_count: showCount }) {
  const text = titles.join(t('catalog.listSeparator'));
  return showCount > titles.length ? `${text} +${showCount - titles.length}` : text;
}

/** "Movie · 2001" */
export function formatShowCaption(t, show) {
  return [t(`catalog.mediaType.${show.media_type}`), show.year].filter(Boolean).join(' · ');
}
