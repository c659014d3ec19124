export function createFakeBaseMap() {
  return {};
}
