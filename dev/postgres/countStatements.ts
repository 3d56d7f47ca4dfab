import {Client} from 'pg';

/** Returns how many statements this process sends during `task`, BEGIN and COMMIT included. */
export async function countStatements(task: () => Promise<unknown>): Promise<number> {
  const {query} = Client.prototype;
  let statementCount = 0;
  Client.prototype.query = new Proxy(query, {
    apply(target, client, parameters) {
      statementCount += 1;
      return Reflect.apply(target, client, parameters);
    },
  });
  try {
    await task();
    return statementCount;
  } finally {
    Client.prototype.query = query;
  }
}
