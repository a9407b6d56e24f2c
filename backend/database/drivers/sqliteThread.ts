import { Worker } from 'node:worker_threads';
import type { QueryResult } from 'kysely';
import type { Connection, Statement } from './driver';

type Answer = QueryResult<unknown> & {
  failure?: { message: string; code?: string };
};

interface Waiter {
  resolve(result: QueryResult<unknown>): void;
  reject(error: unknown): void;
}

/** A connection that answers in order, off the event loop. Its thread starts with the first query, and again after a crash. */
export function createThread(
  file: string,
  pragmas: readonly string[],
): Connection {
  const waiting: Waiter[] = [];
  let worker: Worker | undefined;
  let closed = false;

  function start(): Worker {
    return new Worker(require.resolve('./sqliteWorker.mjs'), {
      execArgv: [],
      workerData: { file, pragmas },
      // Its rows are garbage at once, and V8 would let the heap grow by 48 MB for them.
      resourceLimits: { maxYoungGenerationSizeMb: 6 },
    })
      .on('message', (answer: Answer) => {
        const waiter = waiting.shift();
        if (answer.failure)
          waiter?.reject(Object.assign(new Error(), answer.failure));
        else waiter?.resolve(answer);
      })
      .on('error', error => {
        worker = undefined;
        for (const waiter of waiting.splice(0)) waiter.reject(error);
      });
  }

  const executeAll = (
    statements: readonly Statement[],
  ): Promise<QueryResult<unknown>> =>
    new Promise((resolve, reject) => {
      if (closed) throw new Error('The database is closed');
      (worker ??= start()).postMessage(statements);
      waiting.push({ resolve, reject });
    });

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
