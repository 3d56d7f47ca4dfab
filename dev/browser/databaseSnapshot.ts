import type {AppPage} from './appPage';

/**
 * Copies the databases of `app`. The returned function restarts the app on that copy, offline,
 * which is faster than signing a new device in.
 */
export async function createDatabaseSnapshot(app: AppPage): Promise<() => Promise<void>> {
  // As text, because Jest would add Babel's helpers to an async function.
  const copyCache = (sourceName: string, targetName: string): Promise<unknown> =>
    app.page.evaluate(`(async () => {
      const source = await caches.open('${sourceName}');
      const target = await caches.open('${targetName}');
      for (const request of await source.keys()) {
        await target.put(request, await source.match(request));
      }
    })()`);

  await copyCache('databases', 'snapshot');
  return async () => {
    await copyCache('snapshot', 'databases');
    await app.page.reload();
    await app.setConnected(false);
  };
}
