import { useEffect, useState, type ReactElement } from 'react';
import { CreateForm } from '../components/create/CreateForm';
import { Introduction } from '../components/create/Introduction';
import { listDurationOptions } from '../components/create/listDurationOptions';
import { PhotoButtons } from '../components/create/PhotoButtons';
import { PhotoPreview } from '../components/create/PhotoPreview';
import { CAMERA_MOVE_OPTIONS } from '../components/gallery/describeCreation';
import { VIDEO_DURATIONS_SEC, type Photo, type SettingsOf } from '../creations';
import { ChipGroup, Section, SegmentedControl } from '../design';
import { CAMERA_MOVES } from '../inference';
import type { CreateTabProps } from '../navigation/createRoutes';

const MOVE_OPTIONS = CAMERA_MOVES.map(value => ({ value, ...CAMERA_MOVE_OPTIONS[value] }));

export function CreateVideoScreen({ route }: CreateTabProps<'Video'>): ReactElement {
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [settings, setSettings] = useState<SettingsOf<'video'>>({
    type: 'video',
    durationSec: 3,
    move: 'zoom_in',
  });

  useEffect(() => {
    if (route.params) setPhoto(route.params.photo);
    if (route.params?.settings) setSettings(route.params.settings);
  }, [route.params]);

  const introduction = photo ? (
    <PhotoPreview photo={photo} />
  ) : (
    <Introduction
      icon="movie-open-outline"
      tone="premium"
      title="Add camera motion"
      message="Atoll finds the depth in a photo and moves a camera through it. The scene stays still."
    />
  );
  return (
    <CreateForm
      type="video"
      submitLabel="Make video"
      getSettings={() => settings}
      photo={photo}
      introduction={introduction}
    >
      <PhotoButtons hasPhoto={photo !== null} onChange={setPhoto} />
      <Section title="Camera motion">
        <ChipGroup
          label="Camera motion"
          options={MOVE_OPTIONS}
          value={settings.move}
          onChange={move => setSettings({ ...settings, move })}
        />
      </Section>
      <Section title="Length">
        <SegmentedControl
          label="Length"
          options={listDurationOptions(VIDEO_DURATIONS_SEC)}
          value={settings.durationSec}
          onChange={durationSec => setSettings({ ...settings, durationSec })}
        />
      </Section>
    </CreateForm>
  );
}
