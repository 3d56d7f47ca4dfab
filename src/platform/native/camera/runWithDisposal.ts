interface NativeResource {
  dispose(): void;
}

type DisposeLater = <Resource extends NativeResource>(resource: Resource) => Resource;

/** Frees the registered bitmaps when `task` settles; garbage collection is too late for their size. */
export async function runWithDisposal<Result>(
  task: (disposeLater: DisposeLater) => Promise<Result>,
): Promise<Result> {
  const resources: NativeResource[] = [];
  try {
    return await task(resource => {
      resources.push(resource);
      return resource;
    });
  } finally {
    resources.forEach(resource => resource.dispose());
  }
}
