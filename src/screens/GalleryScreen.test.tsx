import { screen, waitFor } from '@testing-library/react-native';
import { failingEngines, freeUser, gallery } from '../../dev/scenarios/create';
import { launchScenario, openTab, pressControl } from '../../test/support/launchApp';

const KITE = 'Image: red kite over sea';

async function openCreation(label) {
  const phone = await launchScenario(gallery);
  await openTab('Gallery');
  await pressControl(label);
  return phone.state;
}

it('shows only the selected type', async () => {
  await launchScenario(gallery);
  await openTab('Gallery');
  await screen.findByLabelText(KITE);

  await pressControl('Music', 'radio');

  await waitFor(() => expect(screen.queryByLabelText(KITE)).toBeNull());
  expect(screen.getByLabelText(/^Audio: Warm piano/)).toBeVisible();
});

it('fills Create with the settings of an image', async () => {
  await openCreation(KITE);

  await pressControl('Use these settings');

  expect(await screen.findByDisplayValue('red kite over sea')).toBeVisible();
  expect(screen.getByText(/seed 48216/)).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Watercolor' })).toBeChecked();
});

it('opens an image in Upscale', async () => {
  await openCreation(KITE);

  await pressControl('Upscale');

  expect(await screen.findByText('From 512 × 512 to 1024 × 1024')).toBeVisible();
});

it('shares an image under its prompt', async () => {
  const state = await openCreation(KITE);

  await pressControl('Share');

  await waitFor(() =>
    expect(state.getState().sharedItems).toMatchObject([{ fileName: 'red kite over sea.png' }])
  );
});

it('saves a video to Photos', async () => {
  const state = await openCreation('Camera motion');

  await pressControl('Save to Photos');

  await screen.findByText('Saved to Photos');
  expect(state.getState().savedPhotoPaths).toEqual([expect.stringMatching(/output\.mp4$/)]);
});

it('stops audio when its screen closes', async () => {
  const state = await openCreation(/^Audio/);
  await pressControl('Play');
  await waitFor(() => expect(state.getState().playback?.uri).toMatch(/output\.wav$/));

  await pressControl('Back');

  await waitFor(() => expect(state.getState().playback).toBeNull());
});

it('does not list a failed job as in progress', async () => {
  await launchScenario(failingEngines);
  await pressControl(/^Create,/);
  await pressControl('Red kite over the sea');
  await pressControl('Generate');
  await screen.findByText(/couldn’t finish this/);

  await pressControl('Open Gallery');

  expect(await screen.findByText('Not finished')).toBeVisible();
});

it.each([
  ['Upscaled', 'Enlarge a small photo'],
  ['Music', 'Make more'],
])('leads a free user from the empty filter %s to "%s"', async (filterLabel, expectedText) => {
  await launchScenario(freeUser);
  await openTab('Gallery');
  await pressControl(filterLabel, 'radio');

  await pressControl('Create something');

  expect(await screen.findByText(expectedText)).toBeVisible();
});
