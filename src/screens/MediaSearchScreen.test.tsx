import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { denied, limited, ready } from '../../dev/scenarios/mediaSearch';
import { launchScenario, pressControl, typeText } from '../../test/support/launchApp';
import { writeVideo } from '../../test/support/mediaSearch';

async function openMediaSearch(scenario) {
  const phone = await launchScenario(scenario);
  await pressControl(/^Media Search,/);
  await pressControl('Allow Photos access');
  return phone;
}

async function openFirstPhoto() {
  const phone = await openMediaSearch(limited);
  fireEvent.press((await screen.findAllByRole('button', { name: /^Photo from/ }))[0]);
  return phone;
}

it('offers Open Settings when access is denied', async () => {
  const phone = await openMediaSearch(denied);

  await pressControl('Open Settings');

  await waitFor(() => expect(phone.state.getState().openedUrls).toEqual(['app-settings:']));
});

it('indexes the photos that a user with limited access adds', async () => {
  await openMediaSearch(limited);
  await screen.findByText(/5 photos searchable/);

  await pressControl('Choose more');

  expect(await screen.findByText(/12 photos searchable/)).toBeTruthy();
});

it('says that there is no good match', async () => {
  await openMediaSearch(limited);

  await typeText('Describe a photo', 'giraffe');

  expect(await screen.findByText('No good match')).toBeTruthy();
});

it('shares the full size of a photo', async () => {
  const phone = await openFirstPhoto();

  await pressControl('Share');

  await waitFor(() => expect(phone.state.getState().sharedItems[0].path).toMatch(/full\.jpg$/));
});

it('attaches a photo to a new chat', async () => {
  await openFirstPhoto();

  await pressControl('Ask about this');

  expect(await screen.findByRole('button', { name: /^Remove/ })).toBeTruthy();
});

it('plays a video from the second of a moment', async () => {
  const phone = await launchScenario(ready);
  const video = writeVideo([
    ['forest', 3],
    ['beach', 5],
  ]);
  phone.state.setState({ nextPickedFiles: [video] });
  await pressControl(/^Media Search,/);
  await pressControl('Search a video instead');
  await pressControl('Choose video');
  await typeText('Describe a moment', 'beach');

  await pressControl('Play from 0:03');

  await waitFor(() =>
    expect(phone.state.getState().playback).toEqual({ uri: video.uri, startTimeSec: 3 })
  );
});
