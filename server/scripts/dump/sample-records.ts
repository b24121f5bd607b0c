import { once } from 'node:events';
import { createServer } from 'node:http';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { z } from 'zod';
import { createApiClient, type ApiClient } from '../../bench/api-client.ts';
import { benchmarkCases } from '../../bench/cases/index.ts';
import { generateOrganisation } from '../../bench/generate-database.ts';
import { listenOnLoopback } from '../../dev/loopback.ts';
import { createRandom } from '../../dev/random.ts';
import { createApp } from '../../src/app.ts';
import type { Dependencies, RequestContext } from '../../src/context.ts';
import { runIdempotently } from '../../src/http/idempotency.ts';
import { writeFileContent } from '../../src/modules/files/file-content.ts';
import { files } from '../../src/modules/files/files.tables.ts';

/** These operations write the tables and the kinds of stored file that the generated organisation lacks. */
const OPERATION_IDS = [
  'createEvent',
  'emailDonorStatement',
  'createDrugBottle',
  'createCremation',
  'saveFeedAccount',
  'saveBreedMapping',
  'createFeedRun',
  'getImport',
  'signContract',
];

function getBenchmarkCase(operationId: string) {
  const benchmarkCase = benchmarkCases.find((candidate) => candidate.operationId === operationId);
  if (!benchmarkCase) throw new Error(`No benchmark case has operationId ${operationId}`);
  return benchmarkCase;
}

function createUploadBody(fileName: string, content: Buffer | string): FormData {
  const body = new FormData();
  body.set('file', new Blob([content]), fileName);
  return body;
}

/** The generator creates rows for documents without storing their content. */
async function storeMissingContent(context: RequestContext): Promise<void> {
  for (const { id } of context.db.select().from(files).where(eq(files.sha256, '')).all()) {
    const content = await writeFileContent(context, { name: 'Notes.txt', content: Buffer.from(id) });
    context.db.update(files).set(content).where(eq(files.id, id)).run();
  }
}

async function createListedAnimal({ tools, measureSuccess }: ApiClient): Promise<void> {
  const image = sharp({ create: { width: 64, height: 48, channels: 3, background: 'orange' } });
  const body = createUploadBody('photo.jpg', await image.jpeg().toBuffer());
  const { key } = await tools.sendRequest('uploadFile', { body }, z.object({ key: z.string() }));
  const profile = {
    name: 'Biscuit',
    breed: 'Beagle',
    description: "It's a good dog.\nLikes cats.",
    photoKeys: [key],
  };
  const { id } = await tools.createRecord('createAnimal', {
    body: {
      ...profile,
      species: 'dog',
      sex: 'male',
      size: 'medium',
      estimatedBirthDate: '2022-03-01',
      intakeType: 'surrender',
    },
  });
  await measureSuccess('setAdoptability', { params: { id }, body: { isAdoptable: true } });
}

/** A row without an ID is stored with a fingerprint, one without a date is rejected, and a second intake is pending. */
async function importSampleSheet({ tools, measureSuccess }: ApiClient): Promise<void> {
  const sheet = [
    'Animal ID,Name,Species,Intake Date,Intake Type',
    ',Rex,Dog,2026-01-15,Stray',
    ',Bo,Dog,,Stray',
    'X1,Juno,Cat,2026-01-05,Stray',
    'X1,Juno,Cat,2026-03-05,Stray',
  ].join('\n');
  const { id } = await tools.createRecord('createImport', { body: createUploadBody('animals.csv', sheet) });
  const { body } = await measureSuccess('commitImport', { params: { id }, body: {} });
  await getBenchmarkCase('commitImport').waitForCompletion?.(tools, body);
}

async function sendSampleRequests(dependencies: Dependencies, context: RequestContext): Promise<void> {
  const server = createServer(createApp(dependencies));
  const port = await listenOnLoopback(server);
  const client = createApiClient(`http://127.0.0.1:${port}`, context, createRandom(1));
  const { tools, measureSuccess } = client;

  await measureSuccess('createUser', {
    body: { name: 'Zoë O’Brien 李', email: 'invited@sample.example', role: 'volunteer' },
  });
  await createListedAnimal(client);
  await importSampleSheet(client);
  const { params } = await getBenchmarkCase('setVideoWatched').createRequest(tools);
  await measureSuccess('setVideoWatched', { params, body: { isWatched: true } });
  for (const operationId of OPERATION_IDS) {
    await measureSuccess(operationId, await getBenchmarkCase(operationId).createRequest(tools));
  }
  await once(server.close(), 'close');
}

/** Creates a small organisation with records of every kind. */
export async function createSampleRecords(dependencies: Dependencies): Promise<void> {
  const context = await generateOrganisation(dependencies, { name: 'sample', scale: 0.002, seed: 1 });
  await storeMissingContent(context);
  await sendSampleRequests(dependencies, context);
  const request = { key: 'sample', method: 'post', path: '/people', body: {}, file: undefined } as const;
  await runIdempotently(context, request, async (saveResponse) => saveResponse({}));
}
