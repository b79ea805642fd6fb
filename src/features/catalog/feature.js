import { manifestSlice, startManifestListener } from './manifestSlice';

export const catalogFeature = { slices: [manifestSlice], start: startManifestListener };
