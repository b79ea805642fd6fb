export { openLink } from './openLink.js';
