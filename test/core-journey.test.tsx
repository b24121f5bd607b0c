import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { BackHandler } from 'react-native';
import { clearSession } from '@/services/session-storage';
import { createColleague, createOrganisation, type TestAccount } from '../dev/test-api';
import { completeOutcome, SIGNATURE_STROKE, startOutcome } from '../dev/test-outcomes';
import { expectSharedPdf } from './support/device-files';
import {
  dropNextPostResponse,
  fillField,
  openLink,
  pressControl,
  renderApp,
  restartApp,
  setNetworkAvailable,
  submitCredentials,
} from './support/render-app';

const PAD = { x: 16, y: 500, width: 358, height: 168 };

async function switchAccount(account: TestAccount, path?: string) {
  screen.unmount();
  await clearSession();
  await renderApp(account, path);
}

async function signContract(stroke = SIGNATURE_STROKE) {
  await pressControl('Continue to signature');
  const pad = await screen.findByLabelText('Signature pad');
  fireEvent(pad, 'layout', { nativeEvent: { layout: PAD } });
  stroke.forEach(({ x, y }, index) => {
    const [locationX, locationY] = [x * PAD.width, y * PAD.height];
    const nativeEvent = { locationX, locationY, pageX: PAD.x + locationX, pageY: PAD.y + locationY };
    fireEvent(pad, index === 0 ? 'responderGrant' : 'responderMove', { nativeEvent });
  });
  fireEvent(pad, 'responderRelease');
  await pressControl('I agree to sign electronically.', 'checkbox');
  await pressControl('Sign and complete adoption');
}

async function openContract() {
  const admin = await createOrganisation();
  const outcome = await startOutcome(admin);
  await renderApp(admin, `outcomes/${outcome.id}/sign`);
  await screen.findByText('Please hand the device to Sam Rivera');
  return { admin, outcome };
}

async function signOffline() {
  const records = await openContract();
  setNetworkAvailable(false);
  await signContract();
  await screen.findByText('Signed, not yet sent');
  return records;
}

async function listQueuedSignatureKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('queued-signature'));
}

it('takes an animal from sign-in through intake and a kennel to a signed adoption', async () => {
  const admin = await createOrganisation();
  const kennel = await admin.post('/kennels', { code: 'C2' });
  await renderApp();

  await submitCredentials(admin);
  await pressControl('Animals', 'tab');
  await screen.findByText('No animals yet');
  await pressControl('Add intake');
  await pressControl('Cat', 'radio');
  await pressControl('Surrender', 'radio');
  await fillField('Name', 'Marble');
  await screen.findByRole('button', { name: /^Kennel: C2/ });
  await pressControl('Save intake');
  await pressControl('Mark adoptable');
  await pressControl('Mark adoptable anyway');
  await pressControl('Start adoption');
  await pressControl(/^Adopter:/);
  await pressControl('New person');
  await fillField('Full name', 'Linh Nguyễn');
  await pressControl('Save person');
  await screen.findByRole('button', { name: 'Adopter: Linh Nguyễn' });
  await pressControl('Continue to contract');
  await screen.findByText(/^I, Linh Nguyễn, adopt Marble/);
  await signContract();

  expect(await screen.findByText('Marble is going home')).toBeOnTheScreen();
  expect(await screen.findByText('Kennel C2 is free')).toBeOnTheScreen();
  expect(screen.queryByText('Going-home pack on its way')).toBeNull();
  expect((await admin.get('/animals')).items).toMatchObject([{ name: 'Marble', status: 'adopted' }]);
  expect((await admin.get(`/kennels/${kennel.id}`)).occupants).toEqual([]);
  await pressControl('Share');
  await pressControl('Staff: continue');
  await expectSharedPdf('Marble.pdf');
});

it('refuses a tap as a signature, also offline', async () => {
  await openContract();
  setNetworkAvailable(false);

  await signContract([{ x: 0.5, y: 0.2 }]);

  expect(await screen.findByText('Draw your signature in the box')).toBeOnTheScreen();
  expect(await listQueuedSignatureKeys()).toEqual([]);
});

it('asks for a member of staff when the signer presses the hardware back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openContract();

  act(
    () =>
      void addListener.mock.calls.findLast(([, handleBackPress]) =>
        handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }),
      ),
  );

  expect(await screen.findByText('Please hand the device back to staff')).toBeOnTheScreen();
  await pressControl('Keep signing');
  expect(await screen.findByText('Read the contract')).toBeOnTheScreen();
});

it("offers the payment on the completion screen only once the phone's screen lock is passed", async () => {
  const admin = await createOrganisation();
  await renderApp(admin, `outcomes/${(await completeOutcome(admin, { feeCents: 8500 })).id}/sign`);
  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error: 'authentication_failed' });
  await pressControl('Done');
  await pressControl('Staff: continue');

  await pressControl('Record payment');

  expect(screen.queryByRole('radio', { name: 'Cash' })).toBeNull();
  await pressControl('Staff: continue');
  expect(await screen.findByRole('radio', { name: 'Cash' })).toBeOnTheScreen();
});

it('ignores a link that arrives while the signer holds the phone', async () => {
  await openContract();

  await openLink('people');

  expect(screen.getByText('Read the contract')).toBeOnTheScreen();
});

describe('a restart during a signing', () => {
  it("shows no record until the phone's screen lock is passed", async () => {
    const { outcome } = await openContract();
    jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error: 'user_cancel' });

    restartApp(`people/${outcome.person.id}`);
    await pressControl('Staff: continue');

    await waitFor(() => expect(authenticateAsync).toHaveBeenCalledTimes(1));
    expect(screen.queryByText('Sam Rivera', { includeHiddenElements: true })).toBeNull();
    await pressControl('Staff: continue');
    expect(await screen.findByRole('heading', { name: 'Sam Rivera' })).toBeOnTheScreen();
  });

  it('unlocks on a phone that has no screen lock', async () => {
    await openContract();
    jest.mocked(getEnrolledLevelAsync).mockResolvedValueOnce(SecurityLevel.NONE);
    restartApp('unsent-signatures');

    await pressControl('Staff: continue');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
    expect(authenticateAsync).not.toHaveBeenCalled();
  });
});

it('restarts unlocked once staff have taken the phone back', async () => {
  await openContract();
  await pressControl('Back');
  await pressControl('Staff: leave unsigned');
  await screen.findByRole('tab', { name: 'Home' });

  restartApp('unsent-signatures');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

describe('a signature made offline', () => {
  it("survives a restart and a sign-out, and is sent from a volunteer's session", async () => {
    const { admin, outcome } = await signOffline();
    restartApp();
    await pressControl('Use your password instead');
    await pressControl('Sign out');
    await screen.findByLabelText('Password');
    setNetworkAvailable(true);

    await submitCredentials(await createColleague(admin, 'volunteer'));

    expect(await screen.findByText('Signature sent')).toBeOnTheScreen();
    expect((await admin.get(`/outcomes/${outcome.id}`)).status).toBe('completed');
    expect(await listQueuedSignatureKeys()).toEqual([]);
  });

  it('is neither shown to nor sent by another organisation, and its MAC key is removed', async () => {
    const { outcome } = await signOffline();
    setNetworkAvailable(true);

    await switchAccount(await createOrganisation());
    restartApp('unsent-signatures');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
    expect(await listQueuedSignatureKeys()).toHaveLength(1);
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(storedEntries.join()).not.toContain(outcome.contract.macKey);
  });

  it('hides the reason for a refusal from a volunteer, and shows it to the next coordinator', async () => {
    const { admin, outcome } = await signOffline();
    await admin.post(`/outcomes/${outcome.id}/cancel`);
    await switchAccount(await createColleague(admin, 'volunteer'));
    setNetworkAvailable(true);
    restartApp('unsent-signatures');
    await screen.findByText(/Ask a coordinator or an admin/);

    await switchAccount(await createColleague(admin, 'coordinator'), 'unsent-signatures');

    expect(await screen.findByText(/^This adoption was cancelled/)).toBeOnTheScreen();
  });

  it('is kept with the reason for a refusal until staff discard it', async () => {
    const { admin, outcome } = await signOffline();
    await admin.post(`/outcomes/${outcome.id}/cancel`);
    setNetworkAvailable(true);

    restartApp('unsent-signatures');
    await pressControl('Staff: continue');

    expect(await screen.findByText(/^This adoption was cancelled/)).toBeOnTheScreen();
    expect(await listQueuedSignatureKeys()).toHaveLength(1);
    await pressControl('Discard');
    await pressControl('Discard signature');
    await waitFor(async () => expect(await listQueuedSignatureKeys()).toEqual([]));
  });
});

it('signs once when the response to a signature is lost', async () => {
  const { admin, outcome } = await openContract();
  dropNextPostResponse();
  await signContract();
  await screen.findByText('Signed, not yet sent');

  await switchAccount(await createColleague(admin, 'coordinator'));

  expect(await screen.findByText('Signature sent: Adoption of Marble')).toBeOnTheScreen();
  expect((await admin.get('/files', { animalId: outcome.animal.id })).items).toHaveLength(1);
});
