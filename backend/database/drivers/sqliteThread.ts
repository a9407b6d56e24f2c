import { Worker } from 'node:worker_threads';
import type { Options } from 'better-sqlite3';
import type { QueryResult } from 'kysely';
import type { Connection } from './driver';

// Source text, so that the thread needs no file of its own in the bundle and no TypeScript loader.
const THREAD = `
const { parentPort, workerData } = require('node:worker_threads');
const database = new (require(workerData.library))(workerData.file, workerData.options);
parentPort.on('message', request => {
  if (!request) {
    database.close();
    return parentPort.close();
  }
  try {
    parentPort.postMessage({ rows: database.prepare(request.sql).all(request.parameters) });
  } catch ({ message, code }) {
    parentPort.postMessage({ failure: { message, code } });
  }
});`;

interface Answer {
  rows: unknown[];
  failure?: { message: string; code?: string };
}

interface Waiter {
  resolve(result: QueryResult<unknown>): void;
  reject(error: unknown): void;
}

/** Answers queries in order, off the event loop. The thread starts with the first one. */
export function createThread(file: string, options: Options): Connection {
  const waiting: Waiter[] = [];
  let worker: Worker | undefined;
  let closed = false;

  function start(): Worker {
    const workerData = {
      file,
      options,
      library: require.resolve('better-sqlite3'),
    };
    return new Worker(THREAD, { eval: true, execArgv: [], workerData })
      .on('message', ({ rows, failure }: Answer) => {
        const waiter = waiting.shift();
        if (failure) waiter?.reject(Object.assign(new Error(), failure));
        else waiter?.resolve({ rows });
      })
      .on('error', error => {
        worker = undefined;
        for (const waiter of waiting.splice(0)) waiter.reject(error);
      });
  }

  return {
    kind: 'sqlite',
    execute: (sql, parameters = []) =>
      new Promise((resolve, reject) => {
        if (closed) throw new Error('The database is closed');
        worker ??= start();
        worker.postMessage({ sql, parameters });
        waiting.push({ resolve, reject });
      }),
    close: () =>
      new Promise(resolve => {
        closed = true;
        if (!worker) return resolve();
        worker.once('exit', () => resolve()).postMessage(null);
      }),
  };
}
