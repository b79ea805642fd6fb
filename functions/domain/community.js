export const MAX_POST_TEXT_LENGTH = 2000;
export const MAX_POST_PHOTO_COUNT = 6;
export const MAX_POSTS_PER_HOUR = 10;
export const MAX_RATING = 5;
export const MAX_FOLLOWING_COUNT = 500;
export const AUTO_HIDE_REPORT_COUNT = 3;

/** A post is hidden by one actioned report, or by AUTO_HIDE_REPORT_COUNT open ones. */
export function getPostState(reportStates) {
  const openCount = reportStates.filter((state) => state === 'open').length;
  return reportStates.includes('actioned') || openCount >= AUTO_HIDE_REPORT_COUNT
    ? 'hidden'
    : 'visible';
}
