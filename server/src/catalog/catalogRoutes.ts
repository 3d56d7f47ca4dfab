import {createReadStream} from 'node:fs';
import {readdir} from 'node:fs/promises';
import path from 'node:path';
import type {FastifyInstance} from 'fastify';
import {buildCatalogItems, IMAGE_URL_PREFIX} from './catalogItems';
import modelRecords from './models.json';

const IMAGE_DIRECTORY = path.join(__dirname, 'images');
const IMAGE_CONTENT_TYPES: Record<string, string> = {'.png': 'image/png', '.jpg': 'image/jpeg'};

const CATALOG_CACHE_CONTROL = 'public, max-age=3600';
const IMAGE_CACHE_CONTROL = 'public, max-age=2592000';

/** Serves the catalog and its pictures. They hold no shop's data, so they need no token. */
export async function registerCatalogRoutes(server: FastifyInstance): Promise<void> {
  const imageFileNames = (await readdir(IMAGE_DIRECTORY)).filter(
    fileName => path.extname(fileName) in IMAGE_CONTENT_TYPES,
  );
  const imageUrls = imageFileNames.map(fileName => IMAGE_URL_PREFIX + fileName);
  const catalogJson = JSON.stringify({items: buildCatalogItems(modelRecords, imageUrls)});

  server.get('/catalog', (_request, reply) =>
    reply.type('application/json').header('cache-control', CATALOG_CACHE_CONTROL).send(catalogJson),
  );

  // One route per file, so that no part of a request becomes a file path.
  for (const fileName of imageFileNames) {
    server.get(IMAGE_URL_PREFIX + fileName, (_request, reply) =>
      reply
        .type(IMAGE_CONTENT_TYPES[path.extname(fileName)])
        .header('cache-control', IMAGE_CACHE_CONTROL)
        .send(createReadStream(path.join(IMAGE_DIRECTORY, fileName))),
    );
  }
}
