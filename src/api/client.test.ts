import { createEmptyCompany, getTestServerUrl } from '../../dev/testing/testShop';
import { createApiClient } from './client';

test('concurrent requests with an expired token share one refresh', async () => {
  const { client: adminClient, email, password } = await createEmptyCompany();
  let accessToken = 'expired';
  const refreshAccessToken = jest.fn(async () => {
    accessToken = (await adminClient.post('/auth/login', { email, password })).data.accessToken;
  });
  const client = createApiClient(getTestServerUrl(), {
    getAccessToken: async () => accessToken,
    refreshAccessToken,
  });

  await Promise.all([client.get('/sync'), client.get('/sync')]);

  expect(refreshAccessToken).toHaveBeenCalledTimes(1);
});
