import { runSimulation } from './simulation';

test.each([1, 2, 3])('saved work reaches the server exactly once with seed %i', async seed => {
  await expect(runSimulation(seed)).resolves.toBeUndefined();
});
