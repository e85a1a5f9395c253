import { screen } from '@testing-library/react-native';
import { describePickedFile } from '../../dev/node/nodeFilePicker';
import { ready } from '../../dev/scenarios/tools';
import { launchScenario, pressControl, typeText } from '../../test/support/launchApp';

const TRANSLATION = 'What time does the last train to Valencia leave?';

async function openLanguage(phoneState) {
  await launchScenario({ ...ready, phoneState });
  await pressControl(/^Language/);
}

it('swaps the languages and the texts', async () => {
  await openLanguage();
  await pressControl(/At the station/);
  await screen.findByText('Detected');
  await pressControl('Translate');
  await screen.findByLabelText('Copy');

  await pressControl('Swap languages');

  expect(await screen.findByLabelText('To: Español')).toBeVisible();
  expect(screen.getByDisplayValue(TRANSLATION)).toBeVisible();
});

it('asks for the language when detection is not confident', async () => {
  await openLanguage();
  await typeText('Text to translate', 'ok');
  await pressControl('Translate');

  await typeText('Search languages', 'span');
  await pressControl(/Español/, 'radio');

  expect(await screen.findByText(TRANSLATION)).toBeVisible();
});

it('puts the text of a photo into the editable input', async () => {
  await openLanguage({ nextPickedFiles: [describePickedFile('test/fixtures/ocr/chat-light.png')] });
  await pressControl('Photo', 'tab');

  await pressControl('Choose a photo');

  expect(await screen.findByDisplayValue(/Your parcel is on hold/)).toBeVisible();
});

it('reads the translation aloud', async () => {
  await openLanguage();
  await pressControl(/At the station/);
  await screen.findByText('Detected');
  await pressControl('Translate');

  await pressControl('Read aloud');

  expect(await screen.findByLabelText('Stop reading')).toBeVisible();
});

it('puts the words of a recording into the editable input', async () => {
  await openLanguage({
    nextPickedFiles: [describePickedFile('test/fixtures/speech/question.wav')],
  });
  await pressControl('Audio', 'tab');

  await pressControl('Import audio');

  expect(await screen.findByLabelText('Text to translate')).toHaveDisplayValue(/\w+ \w+/);
});

it('reads the original aloud', async () => {
  await openLanguage();
  await typeText('Text to translate', TRANSLATION);

  await pressControl('Read the original aloud');

  expect(await screen.findByLabelText('Stop reading')).toBeVisible();
});
