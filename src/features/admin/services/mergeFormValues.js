import get from 'lodash/get';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import set from 'lodash/set';
import union from 'lodash/union';
import { resolveShowId } from './formValues';

const ITEM_KEY_GETTERS = {
  photos: (photo) => photo.url,
  fun_facts: (fact) => fact.text,
  links: (link) => resolveShowId(link.show),
};

// A link's show summary is derived data, so a change in it is nobody's edit.
function isSameItem(first, second) {
  return isEqual(first && omit(first, 'show'), second && omit(second, 'show'));
}

function mergeScalar(base, local, remote) {
  const value = local === base ? remote : local;
  const alternative = remote === base ? local : remote;
  return { value, conflict: value !== alternative && { local, remote, alternative } };
}

/** Merges item by item, so that edits to different items of one list do not conflict. */
function mergeList(base, local, remote, getKey) {
  const [baseItems, localItems, remoteItems] = [base, local, remote].map(
    (items) => new Map(items.map((item) => [getKey(item), item])),
  );
  const [baseKeys, localKeys, remoteKeys] = [base, local, remote].map((items) => items.map(getKey));
  const keys = isEqual(localKeys, baseKeys)
    ? union(remoteKeys, localKeys)
    : union(localKeys, remoteKeys);
  const mergeItems = (preferred, other) =>
    keys.map((key) =>
      (isSameItem(preferred.get(key), baseItems.get(key)) ? other : preferred).get(key),
    );
  const items = mergeItems(localItems, remoteItems);
  const alternativeItems = mergeItems(remoteItems, localItems);
  const isConflicting = (_, index) => !isSameItem(items[index], alternativeItems[index]);
  return {
    value: items.filter(Boolean),
    conflict: keys.some(isConflicting) && {
      local: items.filter(isConflicting).filter(Boolean),
      remote: alternativeItems.filter(isConflicting).filter(Boolean),
      alternative: alternativeItems.filter(Boolean),
    },
  };
}

/**
 * A three-way merge of editor values, in which `local` wins where both sides changed `base`.
 *
 * @returns `{ values, conflicts: [{ path, local, remote, alternative }] }`; `local` and `remote` are
 *   the parts that disagree, and `alternative` is the value at `path` when `remote` wins
 */
export function mergeFormValues(base, local, remote) {
  const paths = [
    ...Object.keys(omit(base, 'tourist_info')),
    ...Object.keys(base.tourist_info).map((name) => `tourist_info.${name}`),
  ];
  const values = {};
  const conflicts = [];
  for (const path of paths) {
    const versions = [base, local, remote].map((version) => get(version, path));
    const { value, conflict } = ITEM_KEY_GETTERS[path]
      ? mergeList(...versions, ITEM_KEY_GETTERS[path])
      : mergeScalar(...versions);
    set(values, path, value);
    if (conflict) {
      conflicts.push({ path, ...conflict });
    }
  }
  return { values, conflicts };
}
