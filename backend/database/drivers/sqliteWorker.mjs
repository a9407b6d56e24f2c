// The program of a SQLite thread. It is JavaScript because a thread starts without a TypeScript loader.
import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

const database = new Sqlite(workerData.file);
for (const pragma of workerData.pragmas) database.pragma(pragma);
const prepared = new LRUCache({
  max: 500,
  memoMethod: sql => database.prepare(sql),
});

parentPort.on('message', statements => {
  if (!statements) {
    database.close();
    return parentPort.close();
  }
  const answer = { rows: [], numAffectedRows: 0n };
  try {
    for (const { sql, parameters = [] } of statements) {
      const statement = prepared.memo(sql);
      if (statement.reader) answer.rows = statement.all(parameters);
      else answer.numAffectedRows += BigInt(statement.run(parameters).changes);
    }
    parentPort.postMessage(answer);
  } catch ({ message, code }) {
    // An Error would lose its code on the way.
    parentPort.postMessage({ failure: { message, code } });
  }
});
