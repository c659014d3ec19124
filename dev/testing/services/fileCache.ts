export function createFakeFileCache() {
  return {};
}
