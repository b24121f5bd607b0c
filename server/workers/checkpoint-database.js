import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const client = new Sqlite(workerData.databasePath, { fileMustExist: true });
client.pragma('synchronous = FULL');
client.pragma('wal_checkpoint(PASSIVE)');
client.close();
parentPort.postMessage(null);
