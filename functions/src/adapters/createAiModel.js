export function createAiModel() {
  return null;
}
