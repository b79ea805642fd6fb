export { publishPost } from './publishPost.js';
export { onBlockCreated, onFollowWritten, onPostWritten, onReportCreated } from './triggers.js';
