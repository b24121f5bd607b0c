import { describe, expect, it } from 'vitest';
import { createAdoptableAnimal } from './support/animals.ts';
import { getOutcome, startOutcome } from './support/outcomes.ts';
import { createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

function createTemplate(client: TestClient, fields: object = {}) {
  return client.post('/contract-templates', {
    type: 'adoption',
    name: 'Kitten adoption',
    body: 'I adopt {{ animal_name }}.',
    ...fields,
  });
}

async function listTemplates(client: TestClient, type?: string) {
  return (await getSuccessBody(client.get('/contract-templates', { type }))).items;
}

describe('starter templates', () => {
  it.each(['adoption', 'foster', 'rescue', 'return_to_owner'])('fill completely for %s', async (type) => {
    const client = await createTestClient();
    const animal = await createAdoptableAnimal(client);

    const { contract } = await startOutcome(client, animal.id, { type });

    expect(contract.body).toContain('Biscuit');
    expect(contract.body).not.toMatch(/\{\{|not recorded/);
  });

  it('take no heading or paragraph from the text of a record', async () => {
    const client = await createTestClient();
    const listBlockTypes = async (name: string) => {
      const { contract } = await startOutcome(client, (await createAdoptableAnimal(client, { name })).id);
      return contract.blocks.map((block: { type: string }) => block.type);
    };

    expect(await listBlockTypes('# 4\n\n# Tabby')).toEqual(await listBlockTypes('Juno'));
  });
});

describe('POST /contract-templates', () => {
  it.each([
    ['adoption', '{{pet_name}}'],
    ['adoption', '{{constructor}}'],
    ['adoption', '{{animal_name}'],
    ['foster', '{{return_deadline}}'],
  ])('refuses an %s template containing %s', async (type, placeholder) => {
    const response = await createTemplate(await createTestClient(), {
      type,
      body: `Text ${placeholder} text`,
    });

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors.body).toContain(placeholder);
  });

  it('makes a new default the template of the next outcome', async () => {
    const client = await createTestClient();
    await createTemplate(client, { isDefault: true });

    const { contract } = await startOutcome(client, (await createAdoptableAnimal(client)).id);

    expect(contract).toMatchObject({ title: 'Kitten adoption', body: 'I adopt Biscuit.' });
    expect(await listTemplates(client, 'adoption')).toMatchObject([
      { isDefault: false },
      { isDefault: true },
    ]);
  });
});

describe('PATCH /contract-templates/:id', () => {
  it('leaves a started contract unchanged', async () => {
    const client = await createTestClient();
    const outcome = await startOutcome(client, (await createAdoptableAnimal(client)).id);
    const [{ id, updatedAt }] = await listTemplates(client, 'adoption');

    await getSuccessBody(
      client.patch(`/contract-templates/${id}`, { updatedAt, body: 'New text', returnWindowDays: 1 }),
    );

    expect(await getOutcome(client, outcome.id)).toEqual(outcome);
  });

  it('keeps one default for each type', async () => {
    const client = await createTestClient();
    const [{ id, updatedAt }] = await listTemplates(client);

    const response = await client.patch(`/contract-templates/${id}`, { updatedAt, isDefault: false });

    expect(response.body.code).toBe('default_template_required');
  });
});

describe('DELETE /contract-templates/:id', () => {
  it('refuses the default template', async () => {
    const client = await createTestClient();
    const [{ id }] = await listTemplates(client);

    expect((await client.delete(`/contract-templates/${id}`)).body.code).toBe('default_template_required');
  });

  it('removes a used template from the list and keeps its contracts', async () => {
    const client = await createTestClient();
    const template = await getSuccessBody(createTemplate(client));
    const outcome = await startOutcome(client, (await createAdoptableAnimal(client)).id, {
      templateId: template.id,
    });

    await getSuccessBody(client.delete(`/contract-templates/${template.id}`));

    expect(await listTemplates(client, 'adoption')).toHaveLength(1);
    expect((await getOutcome(client, outcome.id)).contract.title).toBe('Kitten adoption');
  });
});

describe('POST /contract-templates/preview', () => {
  it('fills example values and reports unknown placeholders', async () => {
    const client = await createTestClient();

    const response = await client.post('/contract-templates/preview', {
      type: 'adoption',
      body: '# Returns\n{{animal_name}}: {{return_period}} {{other}}',
      returnWindowDays: 1,
    });

    expect(response.body.unknownPlaceholders).toEqual(['{{other}}']);
    expect(response.body.blocks.slice(0, 2)).toEqual([
      { type: 'heading', text: 'Returns' },
      { type: 'paragraph', text: 'Marble: 1 day {{other}}' },
    ]);
  });
});
