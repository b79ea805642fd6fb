export { saveRoute } from './saveRoute.js';
