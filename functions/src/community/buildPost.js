import { toLocationSummary, toShowSummary } from '@setward/domain/summaries';

/** Returns a `posts` document. It embeds the tags' summaries, so a feed reads no catalog record. */
export function buildPost({
  authorId,
  kind,
  text,
  photos = [],
  location = null,
  show = null,
  rating,
  createdAtMs,
}) {
  return {
    author_id: authorId,
    kind,
    text,
    photos,
    location_id: location?.id ?? null,
    location: location && toLocationSummary(location),
    show_id: show?.id ?? null,
    show: show && toShowSummary(show),
    rating: kind === 'recommendation' ? rating : null,
    state: 'visible',
    created_at: new Date(createdAtMs),
  };
}
