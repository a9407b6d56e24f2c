import { Worker } from 'node:worker_threads';
import type { Options } from 'better-sqlite3';
import type { QueryResult } from 'kysely';
import type { Connection, Statement } from './driver';

// Source text, so that the thread needs no file of its own in the bundle and no TypeScript loader.
const THREAD = `
const { parentPort, workerData } = require('node:worker_threads');
const database = new (require(workerData.library))(workerData.file, workerData.options);
workerData.pragmas.forEach(pragma => database.pragma(pragma));
const prepared = new Map();
parentPort.on('message', statements => {
  if (!statements) {
    database.close();
    return parentPort.close();
  }
  const answer = { rows: [], changes: 0 };
  try {
    for (const { sql, parameters = [] } of statements) {
      if (prepared.size >= workerData.cached) prepared.clear();
      if (!prepared.has(sql)) prepared.set(sql, database.prepare(sql));
      const statement = prepared.get(sql);
      if (statement.reader) answer.rows = statement.all(parameters);
      else answer.changes += statement.run(parameters).changes;
    }
    parentPort.postMessage(answer);
  } catch ({ message, code }) {
    parentPort.postMessage({ failure: { message, code } });
  }
});`;

export const CACHED_STATEMENTS = 500;

interface Extras {
  pragmas?: readonly string[];
  wrote?(rows: number): void;
  /** Start the thread now, so that its first query need not wait for it. */
  eager?: boolean;
}

interface Answer {
  rows: unknown[];
  changes: number;
  failure?: { message: string; code?: string };
}

interface Waiter {
  resolve(result: QueryResult<unknown>): void;
  reject(error: unknown): void;
}

/** Answers queries in order, off the event loop. The thread starts with the first. */
export function createThread(
  file: string,
  options: Options,
  { pragmas = [], wrote, eager }: Extras = {},
): Connection {
  const waiting: Waiter[] = [];
  let worker = eager ? start() : undefined;
  let closed = false;

  function start(): Worker {
    const workerData = {
      file,
      options,
      pragmas,
      cached: CACHED_STATEMENTS,
      library: require.resolve('better-sqlite3'),
    };
    // Its rows are garbage at once, and V8 would let the heap grow by 48 MB for them.
    const resourceLimits = { maxYoungGenerationSizeMb: 6 };
    return new Worker(THREAD, {
      eval: true,
      execArgv: [],
      workerData,
      resourceLimits,
    })
      .on('message', ({ rows, changes, failure }: Answer) => {
        const waiter = waiting.shift();
        if (failure) return waiter?.reject(Object.assign(new Error(), failure));
        wrote?.(changes);
        waiter?.resolve({ rows, numAffectedRows: BigInt(changes) });
      })
      .on('error', error => {
        worker = undefined;
        for (const waiter of waiting.splice(0)) waiter.reject(error);
      });
  }

  function executeAll(
    statements: readonly Statement[],
  ): Promise<QueryResult<unknown>> {
    return new Promise((resolve, reject) => {
      if (closed) throw new Error('The database is closed');
      worker ??= start();
      worker.postMessage(statements);
      waiting.push({ resolve, reject });
    });
  }

  return {
    kind: 'sqlite',
    execute: (sql, parameters) => executeAll([{ sql, parameters }]),
    executeAll,
    close: () =>
      new Promise(resolve => {
        closed = true;
        if (!worker) return resolve();
        worker.once('exit', () => resolve()).postMessage(null);
      }),
  };
}
