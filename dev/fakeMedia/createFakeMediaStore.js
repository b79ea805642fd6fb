import { createMediaStore } from '../../src/adapters/createMediaStore';
import { resolveMemoryUrl } from './resolveMemoryUrl';

export function createFakeMediaStore({ addresses, backend }) {
  return {
    ...createMediaStore({ backend }),
    resolveUrl: (url) => resolveMemoryUrl(addresses, url),
  };
}
