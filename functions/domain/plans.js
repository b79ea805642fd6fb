export const MAX_MEMBER_ROUTES = 10;
export const MAX_MEMBER_JOURNEYS_PER_DAY = 3;
export const MAX_PREMIUM_JOURNEYS_PER_DAY = 30;

/** `user` is a `users` record, so `premium_until` is in epoch milliseconds. */
export function isPremiumUser(user, nowMs) {
  return Boolean(user?.is_premium) && user.premium_until > nowMs;
}

export function getPlanLimits(user, nowMs) {
  return isPremiumUser(user, nowMs)
    ? { maxRoutes: Infinity, maxJourneysPerDay: MAX_PREMIUM_JOURNEYS_PER_DAY }
    : { maxRoutes: MAX_MEMBER_ROUTES, maxJourneysPerDay: MAX_MEMBER_JOURNEYS_PER_DAY };
}
