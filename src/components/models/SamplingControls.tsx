import type { ReactElement } from 'react';
import { Button, Stepper } from '../../design';
import { DEFAULT_SAMPLING, type SamplingSettings } from '../../inference';
import { CATALOG, updateModel, type Model } from '../../models';
import { useActionRunner, useRuntime } from '../../state';
import { MoreOptions } from '../app/MoreOptions';

const CONTROLS = [
  {
    name: 'temperature',
    label: 'Temperature',
    hint: 'Higher is more creative',
    min: 0,
    max: 2,
    step: 0.1,
  },
  {
    name: 'topP',
    label: 'Top-p',
    hint: 'Lower keeps to likely words',
    min: 0.05,
    max: 1,
    step: 0.05,
  },
  {
    name: 'topK',
    label: 'Top-k',
    hint: 'Words to choose from',
    min: 5,
    max: 100,
    step: 5,
  },
  {
    name: 'repeatPenalty',
    label: 'Repeat penalty',
    hint: 'Higher repeats less',
    min: 1,
    max: 1.5,
    step: 0.05,
  },
] as const;

export function SamplingControls({ model }: { model: Model }): ReactElement {
  const { database } = useRuntime();
  const runAction = useActionRunner();

  const sampling = { ...DEFAULT_SAMPLING, ...model.sampling };
  const catalogSampling = CATALOG.find(entry => entry.repoId === model.repoId)?.sampling ?? null;

  function saveSampling(settings: Partial<SamplingSettings> | null): void {
    runAction(() => updateModel(database, model.id, { sampling: settings }));
  }

  return (
    <MoreOptions summary="Temperature and other sampling settings">
      {CONTROLS.map(({ name, ...control }) => (
        <Stepper
          key={name}
          {...control}
          value={sampling[name]}
          onChange={value => saveSampling({ ...model.sampling, [name]: value })}
        />
      ))}
      <Button
        isCompact
        variant="link"
        label="Reset to recommended"
        onPress={() => saveSampling(catalogSampling)}
      />
    </MoreOptions>
  );
}
