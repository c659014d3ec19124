import { createGeometryLoader } from './loader';

test('an asset is read once', async () => {
  const readText = vi.fn().mockResolvedValue('{}');
  const loadGeometry = createGeometryLoader(readText);
  await Promise.all([loadGeometry('summaries'), loadGeometry('summaries')]);
  expect(readText.mock.calls).toEqual([['geometry/summaries.geo']]);
});

test('a failed read can be retried', async () => {
  const loadGeometry = createGeometryLoader(vi.fn().mockRejectedValueOnce(new Error('EIO')).mockResolvedValue('{}'));
  await expect(loadGeometry('summaries')).rejects.toThrow('EIO');
  await expect(loadGeometry('summaries')).resolves.toEqual({});
});
