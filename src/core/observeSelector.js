/** Calls `onChange(value, previousValue)` whenever the selected value changes. */
export function observeSelector(store, selector, onChange) {
  let value = selector(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selector(store.getState());
    if (value !== previousValue) {
      onChange(value, previousValue);
    }
  });
}
