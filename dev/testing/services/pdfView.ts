export function createFakePdfView() {
  return {};
}
