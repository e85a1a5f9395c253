import { useEffect, useState, type ReactElement } from 'react';
import { CreateForm } from '../components/create/CreateForm';
import { Introduction } from '../components/create/Introduction';
import { PhotoButtons } from '../components/create/PhotoButtons';
import { PhotoPreview } from '../components/create/PhotoPreview';
import { MAX_PHOTO_LENGTH, type Photo } from '../creations';
import { Notice, Section, SegmentedControl, Text } from '../design';
import type { CreateTabProps } from '../navigation/createRoutes';

const FACTOR_OPTIONS = ([2, 4] as const).map(value => ({ value, label: `${value}×` }));

export function UpscaleScreen({ route }: CreateTabProps<'Upscale'>): ReactElement {
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [factor, setFactor] = useState<2 | 4>(2);

  useEffect(() => {
    if (route.params) setPhoto(route.params.photo);
    if (route.params?.settings) setFactor(route.params.settings.factor);
  }, [route.params]);

  const introduction = photo ? (
    <PhotoPreview photo={photo} />
  ) : (
    <Introduction
      icon="magnify-plus-outline"
      title="Enlarge a small photo"
      message="Make it 2 or 4 times as large, with cleaner edges. No download needed."
    />
  );
  return (
    <CreateForm
      type="upscale"
      submitLabel="Upscale photo"
      getSettings={() => ({ type: 'upscale', factor })}
      photo={photo}
      introduction={introduction}
    >
      <PhotoButtons hasPhoto={photo !== null} onChange={setPhoto} />
      {photo?.isReduced && (
        <Notice
          tone="warning"
          icon="information-outline"
          text={`This photo is reduced to ${MAX_PHOTO_LENGTH.toLocaleString()} pixels on its long edge before upscaling.`}
        />
      )}
      <Section title="Factor">
        <SegmentedControl
          label="Factor"
          options={FACTOR_OPTIONS}
          value={factor}
          onChange={setFactor}
        />
        {photo && (
          <Text variant="small" color="textMuted" align="center">
            {`From ${photo.width} × ${photo.height} to ${photo.width * factor} × ${photo.height * factor}`}
          </Text>
        )}
      </Section>
    </CreateForm>
  );
}
