/**
 * Returns a function that calls `computeResult` once for each distinct argument. It keeps every
 * result, so its lifetime must be that of one file, export or index.
 */
export function memoizeFunction<Argument, Result>(
  computeResult: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const resultsByArgument = new Map<Argument, Result>();
  return argument => {
    let result = resultsByArgument.get(argument);
    if (result === undefined) {
      result = computeResult(argument);
      resultsByArgument.set(argument, result);
    }
    return result;
  };
}
