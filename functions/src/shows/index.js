export { expireShowDetails } from './expireShowDetails.js';
export { getShowDetails } from './getShowDetails.js';
