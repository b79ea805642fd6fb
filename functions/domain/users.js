export const MIN_ALERT_RADIUS_METERS = 500;
export const MAX_ALERT_RADIUS_METERS = 5000;
export const DEFAULT_ALERT_RADIUS_METERS = 1000;

/** Returns the initial `users` and `profiles` documents. `display_name` is empty until chosen. */
export function buildAccountDocuments(locale, createdAt) {
  return {
    user: {
      locale,
      role: 'member',
      is_premium: false,
      premium_until: null,
      is_suspended: false,
      alerts_enabled: false,
      alert_radius_m: DEFAULT_ALERT_RADIUS_METERS,
      terms_accepted_at: null,
      created_at: createdAt,
    },
    profile: {
      display_name: '',
      bio: '',
      avatar_url: null,
      follower_count: 0,
      following_count: 0,
      post_count: 0,
      created_at: createdAt,
    },
  };
}
