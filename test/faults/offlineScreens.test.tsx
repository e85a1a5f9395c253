import { screen } from '@testing-library/react-native';
import { createManualMicrophone, createSilence, readClip } from '../../dev/fakes/fakeAudio';
import { PREMIUM_PHONE_STATE } from '../../dev/fakes/fakePhone';
import { createSamplePhotos } from '../../dev/fakes/fakePhotoLibrary';
import { everyModel } from '../../dev/scenarios/preview';
import { launchScenario, openTab, pressControl, typeText } from '../support/launchApp';
import { createLibraryOverrides, writeVideo } from '../support/mediaSearch';
import { writePickedWav } from '../support/speech';
import { type TestPhone } from '../support/testPhone';
import { blockRequests } from './support/blockRequests';
import { writePickedPhoto, writePickedScreenshot } from './support/operations';

const input = createManualMicrophone();

async function pickFile(phone: TestPhone, controlName: string, file) {
  phone.state.setState({ nextPickedFiles: [file] });
  await pressControl(controlName);
}

/** Each starts and ends on Home, and waits for the feature's result. */
const FEATURE_JOURNEYS: ((phone: TestPhone) => Promise<void>)[] = [
  async function sendMessage() {
    await pressControl('Ask anything');
    await typeText('Message', 'Hello');
    await pressControl('Send');
    await pressControl('Read aloud');
    await screen.findByText('sample response');
    await pressControl('Back');
  },
  async function approveToolCall() {
    await pressControl(/^Agent,/);
    await typeText('Message', 'Split 1284 by 6');
    await pressControl('Send');
    await pressControl('Approve');
    await screen.findByText('The tool answered: 214');
    await pressControl('Back');
  },
  async function askByVoice() {
    await pressControl(/^Voice,/);
    await screen.findByText('Listening');
    input.playSamples(await readClip('word'), createSilence(1));
    await screen.findByText('Speaking');
    await pressControl('End');
    await screen.findByText('Saved to Chats');
  },
  async function translateText() {
    await pressControl(/^Language,/);
    await pressControl(/At the station/);
    await screen.findByText('Detected');
    await pressControl('Translate');
    await screen.findByText('What time does the last train to Valencia leave?');
    await pressControl('Back');
  },
  async function fixGrammar() {
    await pressControl(/^Writing,/);
    await pressControl(/Fix a quick note/);
    await pressControl('Fix grammar');
    await screen.findByText('tomorrow');
    await pressControl('Back');
  },
  async function transcribeFile(phone) {
    await pressControl(/^Transcribe,/);
    await pickFile(phone, 'Import audio', writePickedWav(await readClip('word')));
    await screen.findByRole('button', { name: /^0:00/ });
    await pressControl('Back');
    await pressControl('Back');
  },
  async function checkScreenshot(phone) {
    await pressControl(/^Scam Check,/);
    await pressControl('Screenshot', 'tab');
    await pickFile(phone, 'Choose a screenshot', await writePickedScreenshot());
    await screen.findByLabelText(/^Risk score/);
    await pressControl('Back');
    await pressControl('Back');
  },
  async function searchMedia(phone) {
    await pressControl(/^Media Search,/);
    await pressControl('Search a video instead');
    await pickFile(phone, 'Choose video', writeVideo([['beach', 2]]));
    await typeText('Describe a moment', 'beach');
    await screen.findByRole('button', { name: 'Play from 0:00' });
    await pressControl('Back');
    await pressControl('Allow Photos access');
    await screen.findByText(/3 photos searchable/);
    await typeText('Describe a photo', 'giraffe');
    await screen.findByText('No good match');
    await pressControl('Back');
  },
  async function buildApp() {
    await pressControl(/^Vibecode,/);
    await pressControl(/Water tracker/);
    await screen.findByText('No network · Version 1');
    await pressControl('Back');
    await pressControl('Back');
  },
  async function createMedia(phone) {
    await pressControl(/^Create,/);
    await typeText('Prompt', 'red kite');
    await pressControl('Generate');
    await screen.findByText('Saved to Gallery');
    await openTab('Video');
    await pickFile(phone, 'Choose photo', await writePickedPhoto());
    await pressControl('Make video');
    await screen.findByText('Saved to Gallery');
    await openTab('Music');
    await pressControl('Sound effect', 'tab');
    await typeText('Prompt', 'rain');
    await pressControl('Generate');
    await screen.findByText('Saved to Gallery');
    await openTab('Upscale');
    await pickFile(phone, 'Choose photo', await writePickedPhoto());
    await pressControl('Upscale photo');
    await screen.findByText('Saved to Gallery');
    await pressControl('Back');
  },
];

it.each([false, true])(
  'completes every local feature on its screen, without a request, when isOnline is %s',
  async isOnline => {
    const { sendRequest, blockServices } = blockRequests();
    const phone = await launchScenario({
      ...everyModel,
      phoneState: { ...PREMIUM_PHONE_STATE, isOnline },
      overrideServices: services => ({
        ...blockServices(services),
        ...createLibraryOverrides(createSamplePhotos(3))(services),
        microphone: input.microphone,
      }),
    });

    for (const runJourney of FEATURE_JOURNEYS) await runJourney(phone);

    await openTab('Settings');
    await pressControl(/^Network Activity/);
    expect(await screen.findByText('No requests')).toBeVisible();
    expect(sendRequest).not.toHaveBeenCalled();
  }
);
