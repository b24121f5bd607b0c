import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createOrganisation } from '../dev/test-api';
import { getLatestPlayer } from './support/mocks/expo-video';
import { pressControl, renderApp } from './support/render-app';

jest.mock('expo-video', () => jest.requireActual('./support/mocks/expo-video'));

async function openVideo(videoId: string, status = 'readyToPlay') {
  const admin = await createOrganisation();
  await renderApp(admin, `training/${videoId}`);
  await screen.findByRole('button', { name: 'Play video' });
  const player = getLatestPlayer();
  act(() => player.setStatus(status));
  return { admin, player };
}

it('plays a video once it is ready and marks it watched at its end', async () => {
  await renderApp(await createOrganisation(), 'training');
  await pressControl(/^Take in an animal/);
  await screen.findByRole('button', { name: 'Play video' });
  const player = getLatestPlayer();

  act(() => player.setStatus('readyToPlay'));
  expect(player).toMatchObject({ playing: true, source: expect.stringContaining('/intake/video.mp4') });
  act(() => player.emit('playToEnd'));
  await screen.findByText('Marked as watched');
  await pressControl('Back');

  expect(await screen.findByText('1 of 6 watched')).toBeOnTheScreen();
});

it('seeks to a step', async () => {
  const { admin, player } = await openVideo('setup');
  const [video] = (await admin.get('/training-videos')).items;

  await pressControl(/^Play from step 3/);

  expect(player.currentTime).toBe(video.steps[2].startSeconds);
});

it('pauses when another screen covers the player', async () => {
  const { player } = await openVideo('setup');
  const [, onLinkOpened] = jest.mocked(Linking.addEventListener).mock.lastCall;

  act(() => onLinkOpened({ url: 'tailstead://notifications' }));

  await screen.findByRole('heading', { name: 'Notifications' });
  expect(player.playing).toBe(false);
});

it('keeps the steps after a load failure, and retries with a new player', async () => {
  const { player } = await openVideo('intake', 'error');
  expect(screen.getByText('This video could not be played')).toBeOnTheScreen();
  expect(screen.getByText(/tap Add intake/)).toBeOnTheScreen();

  await pressControl('Try again');

  expect(getLatestPlayer()).not.toBe(player);
  expect(screen.getByRole('button', { name: 'Play video' })).toBeOnTheScreen();
});

it('marks a video watched with the switch', async () => {
  const { admin } = await openVideo('setup');

  fireEvent(screen.getByLabelText('Watched'), 'valueChange', true);

  await screen.findByText('Marked as watched');
  expect((await admin.get('/training-videos')).items[0].isWatched).toBe(true);
});
