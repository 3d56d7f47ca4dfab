import {PRODUCT_CATEGORIES} from '@torit/domain';
import Fastify from 'fastify';
import {PNG} from 'pngjs';
import {registerCatalogRoutes} from './catalogRoutes';

const server = Fastify().register(registerCatalogRoutes);

function fetchPath(urlPath) {
  return fetch(server.listeningOrigin + urlPath);
}

beforeAll(() => server.listen({host: '127.0.0.1', port: 0}));
afterAll(() => server.close());

test('lists at least 60 models', async () => {
  const {items} = await (await fetchPath('/catalog')).json();

  const modelNames = new Set(items.map(item => `${item.brand} ${item.model}`));

  expect(modelNames.size).toBeGreaterThanOrEqual(60);
});

test('lists a variant with the specs and picture of its model', async () => {
  const {items} = await (await fetchPath('/catalog')).json();

  expect(items.find(item => item.id === 'samsung-galaxy-a55-8-256')).toMatchObject({
    brand: 'Samsung',
    model: 'Galaxy A55',
    variant: {ramGB: 8, storageGB: 256},
    specs: {chipset: 'Exynos 1480'},
    photoUrls: ['/catalog/images/phone.png'],
  });
});

test.each([
  ['/catalog', 'application/json; charset=utf-8', 'public, max-age=3600'],
  ['/catalog/images/phone.png', 'image/png', 'public, max-age=2592000'],
])('sends %s with its content type and cache lifetime', async (url, contentType, cacheControl) => {
  const {headers} = await fetchPath(url);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': contentType,
    'cache-control': cacheControl,
  });
});

test.each(PRODUCT_CATEGORIES)('serves a square illustration for %s', async category => {
  const response = await fetchPath(`/catalog/images/${category}.png`);

  expect(PNG.sync.read(Buffer.from(await response.arrayBuffer()))).toMatchObject({
    width: 480,
    height: 480,
  });
});

test.each(['unknown.png', '..%2Fmodels.json'])('responds 404 to the image %s', async fileName => {
  const response = await fetchPath(`/catalog/images/${fileName}`);

  expect(response.status).toBe(404);
});
