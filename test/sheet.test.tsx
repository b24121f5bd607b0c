import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createOrganisation } from '../dev/test-api';
import { pressControl, renderApp } from './support/render-app';

async function openProfileSheet() {
  await renderApp(await createOrganisation(), 'profile');
  await pressControl('Edit profile');
  return screen.findByRole('heading', { name: 'Edit profile' });
}

it('hides the screen from screen readers until the sheet closes', async () => {
  await openProfileSheet();
  expect(screen.queryByText('Appearance')).toBeNull();

  await pressControl('Close');

  expect(await screen.findByText('Appearance')).toBeOnTheScreen();
});

it('closes when its header is dragged down', async () => {
  const heading = await openProfileSheet();

  fireEvent(heading, 'responderGrant', { nativeEvent: { pageY: 400 } });
  fireEvent(heading, 'responderRelease', { nativeEvent: { pageY: 600 } });

  await waitFor(() => expect(heading).not.toBeOnTheScreen());
});
