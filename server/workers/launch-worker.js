// The entry point of a child process. It runs the named script in a worker thread, whose heap can be limited, with the
// options that the parent sends, and sends the result back.
import { once } from 'node:events';
import process from 'node:process';
import { URL } from 'node:url';
import { Worker } from 'node:worker_threads';

const [options] = await once(process, 'message');
const [result] = await once(new Worker(new URL(process.argv[2], import.meta.url), options), 'message');
// The listener keeps this process alive until the parent has the result, so an exit always means a failure.
process.once('disconnect', () => process.exit());
process.send(result);
