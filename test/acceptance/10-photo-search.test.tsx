import { screen, waitFor } from '@testing-library/react-native';
import { createSamplePhotos } from '../../dev/fakes/fakePhotoLibrary';
import { ready } from '../../dev/scenarios/mediaSearch';
import { launchScenario, pressControl, typeText } from '../support/launchApp';
import { createLibraryOverrides } from '../support/mediaSearch';

const PHOTOS = createSamplePhotos(18);

/** A cell's label has the date, and each sample photo has its own. */
function listShownScenes() {
  return screen.getAllByRole('button', { name: /^Photo from/ }).map(cell => {
    const date = new Date(cell.props.accessibilityLabel.replace('Photo from ', ''));
    return PHOTOS.find(photo => new Date(photo.takenAtMs).toDateString() === date.toDateString())
      .scene;
  });
}

test('check 10, photo search: after indexing, "beach" ranks the beach photos first', async () => {
  await launchScenario({ ...ready, overrideServices: createLibraryOverrides(PHOTOS) });
  await pressControl(/^Media Search,/);
  await pressControl('Allow Photos access');
  await screen.findByText(/18 photos searchable/);

  await typeText('Describe a photo', 'beach');
  await pressControl('Show weaker matches');
  await waitFor(() => expect(listShownScenes().length).toBeGreaterThan(3));

  const scenes = listShownScenes();
  expect(scenes.slice(0, 3)).toEqual(['beach', 'beach', 'beach']);
  expect(scenes.slice(3)).not.toContain('beach');
});
