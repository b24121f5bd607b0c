import { screen } from '@testing-library/react-native';
import { client } from '@/services/api/generated/client.gen';
import { createColleague, createOrganisation } from '../dev/test-api';
import { createDueMedication } from '../dev/test-care';
import { expectSharedPdf } from './support/device-files';
import { fillField, pressControl, renderApp, setNetworkAvailable } from './support/render-app';

async function setUpShelter() {
  const admin = await createOrganisation();
  const animal = await admin.post('/animals', { species: 'dog', intakeType: 'surrender', name: 'Biscuit' });
  const listRecords = async (collection: string) =>
    (await admin.get(`/animals/${animal.id}/${collection}`)).items;
  return { admin, animal, listRecords };
}

/** Blocks the app's next PUT request until the returned function is called. */
function blockNextPutRequest(): () => void {
  let releaseRequest = () => {};
  const released = new Promise<void>((resolve) => (releaseRequest = resolve));
  const interceptorId = client.instance.interceptors.request.use(async (config) => {
    if (config.method === 'put') {
      client.instance.interceptors.request.eject(interceptorId);
      await released;
    }
    return config;
  });
  return releaseRequest;
}

describe('rounds', () => {
  it('shows checks before the server answers and sends them in order', async () => {
    const { admin, listRecords } = await setUpShelter();
    await renderApp(admin, 'rounds');
    const releaseRequest = blockNextPutRequest();

    await pressControl('Fed: Biscuit', 'checkbox');
    await screen.findByRole('checkbox', { name: 'Fed: Biscuit', checked: true });
    await pressControl('Fed: Biscuit', 'checkbox');
    await pressControl('Walked: Biscuit', 'checkbox');
    releaseRequest();

    await screen.findByText('Biscuit marked walked');
    expect(await listRecords('care-entries')).toMatchObject([{ kind: 'walked' }]);
  });

  it('reverts a check that cannot be saved', async () => {
    const { admin } = await setUpShelter();
    await renderApp(admin, 'rounds');
    await screen.findByText('Biscuit');
    setNetworkAvailable(false);

    await pressControl('Fed: Biscuit', 'checkbox');

    await screen.findByText('No connection, not saved');
    expect(await screen.findByRole('checkbox', { name: 'Fed: Biscuit', checked: false })).toBeOnTheScreen();
  });

  it('voids a given dose on Undo', async () => {
    const { admin, animal } = await setUpShelter();
    await createDueMedication(admin, animal.id);
    await renderApp(admin, 'rounds');
    await pressControl('Give Amoxicillin to Biscuit');
    await screen.findByText(/Given · Alex Admin/);

    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: 'Give Amoxicillin to Biscuit' })).toBeOnTheScreen();
  });

  it('names the colleague who gave the dose first', async () => {
    const { admin, animal } = await setUpShelter();
    const colleague = await createColleague(admin, 'staff');
    const medication = await createDueMedication(admin, animal.id);
    await renderApp(admin, 'rounds');
    const interceptorId = client.instance.interceptors.request.use(async (config) => {
      if (config.method === 'post') {
        client.instance.interceptors.request.eject(interceptorId);
        await colleague.post(`/medications/${medication.id}/doses`, {
          dueAt: medication.nextDueAt,
          status: 'given',
        });
      }
      return config;
    });

    await pressControl('Give Amoxicillin to Biscuit');

    expect(await screen.findByText(/^Test staff already gave this dose at \d/)).toBeOnTheScreen();
  });

  it('shows a volunteer the state of care without controls', async () => {
    const { admin, animal } = await setUpShelter();
    await createDueMedication(admin, animal.id);

    await renderApp(await createColleague(admin, 'volunteer'), 'rounds');

    expect(await screen.findByText('To feed')).toBeOnTheScreen();
    expect(screen.getByText('Amoxicillin')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
    expect(screen.queryByRole('button', { name: /^(Give|Mark|Add a note)/ })).toBeNull();
  });
});

describe('medications', () => {
  it('shows a field error for an interval of zero', async () => {
    const { admin, animal } = await setUpShelter();
    await renderApp(admin, `animals/${animal.id}/medications/new`);
    await fillField('Medication', 'Amoxicillin');
    await fillField('Dose', '1 tablet');
    await pressControl('Other', 'radio');
    await fillField('Hours between doses', '0');

    await pressControl('Save medication');

    expect(await screen.findByText('Must be at least 1')).toBeOnTheScreen();
  });

  it('shows the replacement course after a change', async () => {
    const { admin, animal } = await setUpShelter();
    await renderApp(admin, `medications/${(await createDueMedication(admin, animal.id)).id}`);
    await pressControl('Change course');
    await fillField('Dose', '2 tablets');

    await pressControl('Save change');

    expect(await screen.findByText('2 tablets · Once a day')).toBeOnTheScreen();
  });

  it('stops a course with a reason', async () => {
    const { admin, animal, listRecords } = await setUpShelter();
    await renderApp(admin, `medications/${(await createDueMedication(admin, animal.id)).id}`);
    await pressControl('Stop');
    await fillField('Reason', 'Vomiting');

    await pressControl('Stop course');

    await screen.findByText('Stopped');
    expect(await listRecords('medications')).toMatchObject([{ stopReason: 'Vomiting' }]);
  });
});

describe('medical tab', () => {
  it("converts a weight in the organisation's unit to grams", async () => {
    const { admin, animal, listRecords } = await setUpShelter();
    await renderApp(admin, `animals/${animal.id}?tab=medical`);
    await pressControl('Record weight');
    await fillField('Weight', '25');

    await pressControl('Save');

    await screen.findByText('Weight recorded');
    expect(await listRecords('weights')).toMatchObject([{ grams: 11_340 }]);
  });

  it('opens the share sheet with the medical history', async () => {
    const { admin, animal } = await setUpShelter();
    await renderApp(admin, `animals/${animal.id}?tab=medical`);

    await pressControl('Share the medical history PDF');

    await expectSharedPdf('Biscuit.pdf');
  });
});

describe('vet visit', () => {
  async function openPlannedVisit() {
    const { admin, animal } = await setUpShelter();
    const visit = await admin.post('/vet-visits', {
      animalId: animal.id,
      reason: 'Limping',
      startsAt: '2025-03-01T15:00:00.000Z',
      status: 'planned',
    });
    await renderApp(admin, `vet-visits/${visit.id}`);
    return { visit, getStoredVisit: () => admin.get(`/vet-visits/${visit.id}`) };
  }

  it('is completed by recording its findings', async () => {
    const { getStoredVisit } = await openPlannedVisit();
    await pressControl('Record findings');
    await fillField('Findings', 'Mild sprain');

    await pressControl('Finish visit');

    await screen.findByText('Visit finished');
    expect(await getStoredVisit()).toMatchObject({ status: 'completed', findings: 'Mild sprain' });
  });

  it("adds a procedure's cost to its total", async () => {
    const { getStoredVisit } = await openPlannedVisit();
    await pressControl('Record procedure');
    await fillField('What was done', 'X-ray');
    await fillField('Cost', '120');

    await pressControl('Save');

    await screen.findByText('X-ray');
    expect(await getStoredVisit()).toMatchObject({ totalCostCents: 12_000 });
  });

  it('keeps its time when another field is edited', async () => {
    const { visit, getStoredVisit } = await openPlannedVisit();
    await pressControl('Edit visit');
    await fillField('Reason', 'Recheck');

    await pressControl('Save');

    await screen.findByText('Saved');
    expect(await getStoredVisit()).toMatchObject({ reason: 'Recheck', startsAt: visit.startsAt });
  });
});
