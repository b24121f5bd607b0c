import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { z } from 'zod';

const recordIdSchema = z.object({ id: z.string() }).transform(({ id }) => id);

/** For each kind of write: the identifier in its response, and the query for all stored identifiers of that kind. */
export const WRITE_KINDS = {
  inventoryItem: { idSchema: recordIdSchema, idQuery: 'select id from inventory_items' },
  kennel: { idSchema: recordIdSchema, idQuery: 'select id from kennels' },
  photo: { idSchema: recordIdSchema, idQuery: 'select id from files where is_image' },
  intake: { idSchema: recordIdSchema, idQuery: 'select id from animals' },
  medication: { idSchema: recordIdSchema, idQuery: 'select id from medications' },
  dose: {
    idSchema: z.object({ record: recordIdSchema }).transform(({ record }) => record),
    idQuery: 'select id from doses',
  },
  adoptability: { idSchema: recordIdSchema, idQuery: "select id from animals where status <> 'in_care'" },
  person: { idSchema: recordIdSchema, idQuery: 'select id from people' },
  outcome: {
    idSchema: z.object({ contract: recordIdSchema }).transform(({ contract }) => contract),
    idQuery: 'select contract_id from outcomes',
  },
  signature: {
    idSchema: z.object({ pdfKey: z.string() }).transform(({ pdfKey }) => pdfKey),
    idQuery: 'select pdf_key from contracts where signed_at is not null',
  },
};

export type WriteKind = keyof typeof WRITE_KINDS;

interface WriteRequest {
  method?: 'POST' | 'PUT';
  path: string;
  body: object;
}

export interface AcknowledgedWrite extends WriteRequest {
  kind: WriteKind;
  idempotencyKey: string;
  id: string;
}

/** Returns a client that, like the app, repeats an unanswered request with the same Idempotency-Key. */
export function createRetryingClient(origin: string, token: string) {
  const events = new EventEmitter();
  const attemptsInProgress = new Set<Promise<unknown>>();
  const latestDurationsMs = new Map<WriteKind, number>();
  const acknowledgedWrites: AcknowledgedWrite[] = [];
  let interruptedKinds: WriteKind[] = [];
  let isPaused = false;

  async function sendRequest(write: Omit<AcknowledgedWrite, 'id'>): Promise<string> {
    const { method = 'POST', path, body, kind, idempotencyKey } = write;
    const response = await fetch(`${origin}/api${path}`, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Idempotency-Key': idempotencyKey, Connection: 'close' },
      body: body instanceof FormData ? body : await Response.json(body).blob(),
    });
    const text = await response.text();
    assert.ok(response.ok, `${method} ${path} returned ${response.status}: ${text}`);
    return WRITE_KINDS[kind].idSchema.parse(JSON.parse(text));
  }

  /** Resolves to null when the connection fails while the client is paused. */
  async function attemptWrite(write: Omit<AcknowledgedWrite, 'id'>): Promise<string | null> {
    const startTime = performance.now();
    events.emit(write.kind, latestDurationsMs.get(write.kind) ?? 0);
    try {
      const id = await sendRequest(write);
      latestDurationsMs.set(write.kind, performance.now() - startTime);
      acknowledgedWrites.push({ ...write, id });
      return id;
    } catch (error) {
      // A failed connection gives a TypeError, and a response body that was cut off gives a SyntaxError.
      const isInterrupted = error instanceof TypeError || error instanceof SyntaxError;
      if (!isPaused || !isInterrupted) throw error;
      interruptedKinds.push(write.kind);
      return null;
    }
  }

  return {
    acknowledgedWrites,
    /** Resolves to the identifier of the written record, once the server has acknowledged it. */
    async sendWrite(kind: WriteKind, request: WriteRequest): Promise<string> {
      const write = { ...request, kind, idempotencyKey: randomUUID() };
      for (;;) {
        if (isPaused) await once(events, 'resume');
        const attempt = attemptWrite(write);
        attemptsInProgress.add(attempt);
        const id = await attempt.finally(() => attemptsInProgress.delete(attempt));
        if (id) return id;
      }
    },
    /** Resolves, when the next request of `kind` starts, to the duration in milliseconds of the previous one. */
    async waitForRequest(kind: WriteKind): Promise<number> {
      const [durationMs] = await once(events, kind);
      return durationMs;
    },
    /** Holds back new attempts, and resolves to the kinds of the running requests that get no response. */
    async pauseRequests(): Promise<WriteKind[]> {
      isPaused = true;
      interruptedKinds = [];
      await Promise.all(attemptsInProgress);
      return interruptedKinds;
    },
    resumeRequests(): void {
      isPaused = false;
      events.emit('resume');
    },
    /** Sends `write` again as if its response had been lost, and asserts that it yields the same record. */
    async replayWrite(write: AcknowledgedWrite): Promise<void> {
      assert.equal(await sendRequest(write), write.id, `A replay of ${write.path} returned another record`);
    },
  };
}

export type RetryingClient = ReturnType<typeof createRetryingClient>;
