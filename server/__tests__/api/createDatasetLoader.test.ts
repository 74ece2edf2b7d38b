import { createDatasetLoader } from '../../src/api/createDatasetLoader';
import { STUB_COVERAGE } from '../support/createStubApp';

function createLoader() {
  const readDataset = jest.fn().mockResolvedValue({ id: 'first', coverage: STUB_COVERAGE });
  const openRoutePlanner = jest.fn(async datasetId => ({ datasetId }));
  const loadDataset = createDatasetLoader({ readDataset, openRoutePlanner });
  return { readDataset, openRoutePlanner, loadDataset };
}

test('opens the tiles of a dataset once, for concurrent calls too', async () => {
  const { loadDataset, openRoutePlanner } = createLoader();

  await Promise.all([loadDataset(), loadDataset()]);

  expect(openRoutePlanner).toHaveBeenCalledTimes(1);
});

test('switches to the tiles of a new dataset', async () => {
  const { loadDataset, readDataset } = createLoader();
  await loadDataset();

  readDataset.mockResolvedValue({ id: 'second', coverage: STUB_COVERAGE });

  expect((await loadDataset()).routePlanner).toEqual({ datasetId: 'second' });
});

test('opens the tiles again after a failure', async () => {
  const { loadDataset, openRoutePlanner } = createLoader();
  openRoutePlanner.mockRejectedValueOnce(new Error('ENOENT'));
  await expect(loadDataset()).rejects.toThrow('ENOENT');

  expect((await loadDataset()).routePlanner).toEqual({ datasetId: 'first' });
});
