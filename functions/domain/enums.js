export const LOCALES = ['en', 'es', 'fr', 'pt', 'zh-Hans', 'ja'];
export const DEFAULT_LOCALE = 'en';
export const PLATFORMS = ['ios', 'android'];
export const MEDIA_TYPES = ['movie', 'tv', 'other'];
export const LOCATION_STATES = ['draft', 'published', 'unpublished'];
export const LOCATION_CATEGORIES = [
  'landmark',
  'nature',
  'studio',
  'street',
  'castle',
  'palace',
  'square',
  'coast',
  'desert',
  'temple',
  'church',
  'diner',
  'station',
  'bridge',
  'park',
  'museum',
  'hotel',
];
export const JOURNEY_PACES = ['relaxed', 'packed'];
export const POST_KINDS = ['photo', 'story', 'recommendation'];
export const REPORT_REASONS = ['spam', 'offensive', 'wrong_info', 'other'];
export const REPORT_TARGET_TYPES = ['post', 'profile', 'journey', 'location'];
