export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getFirstButton(scope, name) {
  return getButton(scope, name).first();
}

/** Matches `name` as a case-insensitive substring, or as a regular expression. */
export function getButtonContaining(scope, name) {
  return scope.getByRole('button', { name });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Screens below the top of the stack stay in the DOM, so hidden text is excluded. */
export function getVisibleText(scope, text) {
  return scope.getByText(text).filter({ visible: true }).first();
}
