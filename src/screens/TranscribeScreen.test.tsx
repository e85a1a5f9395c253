import { screen, waitFor } from '@testing-library/react-native';
import { createManualMicrophone, readClip } from '../../dev/fakes/fakeAudio';
import { history, ready } from '../../dev/scenarios/speech';
import { launchScenario, pressControl } from '../../test/support/launchApp';

async function openMeeting() {
  const phone = await launchScenario(history);
  await pressControl(/^Transcribe, Audio to text/);
  await pressControl(/^Garden committee/);
  return phone;
}

it('transcribes a recording', async () => {
  const input = createManualMicrophone();
  await launchScenario({ ...ready, overrideServices: () => ({ microphone: input.microphone }) });
  await pressControl(/^Transcribe, Audio to text/);
  await pressControl('Record');
  await screen.findByText('Recording');
  input.playSamples(await readClip('question'));
  await pressControl('Done');

  expect(await screen.findByRole('button', { name: /^0:00.*What can I cook/ })).toBeOnTheScreen();
});

it('plays from a tapped segment', async () => {
  const phone = await openMeeting();
  await pressControl(/Maya has offered/);
  await waitFor(() => expect(phone.state.getState().playback).toMatchObject({ startTimeSec: 12 }));
});

it('exports subtitles', async () => {
  const phone = await openMeeting();
  await pressControl('Export');
  await pressControl('Subtitles (SRT)');
  await waitFor(() =>
    expect(phone.state.getState().sharedItems).toEqual([
      {
        fileName: 'Garden committee.srt',
        text: expect.stringContaining('00:00:06,000 --> 00:00:12,000'),
      },
    ])
  );
});
