import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import {
  CREATION_ERROR_TEXTS,
  creationSettingsSchema,
  isPremiumType,
  type CreationSettings,
  type CreationType,
  type Photo,
} from '../../creations';
import { Button, IconButton, Screen, ScrollContent, StackHeader } from '../../design';
import { useActionRunner, usePremiumGate, useRuntime, useTaskModel } from '../../state';
import { ModelRequiredCard } from '../models/ModelRequiredCard';
import { JobCanvas } from './JobCanvas';
import { JobList } from './JobList';
import { useCreation } from './useCreation';
import { isJobActive, useJobs } from './useJobs';

/** Upscaling has a bundled model, so it never asks for one. */
const MODEL_REQUIRED_TITLES: Partial<Record<CreationType, string>> = {
  image: 'Get an image model',
  video: 'Get a depth model',
  music: 'Get a music model',
};

interface CreateFormProps {
  type: CreationType;
  submitLabel: string;
  /** Called again for each job, which can give it a new random seed. */
  getSettings(): CreationSettings;
  /** Null while a tab that needs a photo has none. */
  photo?: Photo | null;
  /** Shown at the top until the tab has a job to show there. */
  introduction: ReactNode;
  children: ReactNode;
}

/** The frame of each Create tab: its current job, its fields, the queue and the submit button. */
export function CreateForm({
  type,
  submitLabel,
  getSettings,
  photo,
  introduction,
  children,
}: CreateFormProps): ReactElement {
  const navigation = useNavigation();
  const { creations } = useRuntime();
  const runAction = useActionRunner(CREATION_ERROR_TEXTS);
  const runWithPremium = usePremiumGate();
  const missingModelTitle = useTaskModel(type) === null ? MODEL_REQUIRED_TITLES[type] : undefined;
  const [submission, setSubmission] = useState<{ creationId: string; photo?: Photo | null } | null>(
    null
  );
  const scrollRef = useRef<ScrollView>(null);
  const jobs = useJobs();
  const runningJob = jobs.find(job => job.type === type && job.status === 'running');
  const [lastRunningId, setLastRunningId] = useState<string | null>(null);

  // A job that was started elsewhere also stays on screen once it has finished.
  if (runningJob && runningJob.id !== lastRunningId) {
    setLastRunningId(runningJob.id);
    setSubmission({ creationId: runningJob.id, photo });
  }
  const submittedJob = useCreation(submission?.creationId ?? null);
  // Choosing another photo replaces the job with that photo's preview.
  const featuredJob =
    submission && submission.photo === photo ? (runningJob ?? submittedJob) : null;
  const isBusy = jobs.some(isJobActive);

  function enqueueJob(): void {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0 });
    runAction(async () =>
      setSubmission({
        creationId: await creations.enqueueJob(getSettings(), photo ?? undefined),
        photo,
      })
    );
  }

  const header = (
    <StackHeader title="Create">
      <IconButton
        icon="image-multiple-outline"
        variant="secondary"
        label="Open Gallery"
        onPress={() => navigation.navigate('Main', { screen: 'Gallery' }, { pop: true })}
      />
    </StackHeader>
  );
  const submitButton = (
    <Button
      icon="creation"
      label={isBusy ? 'Add to queue' : submitLabel}
      disabled={photo === null || !creationSettingsSchema.safeParse(getSettings()).success}
      onPress={() => (isPremiumType(type) ? runWithPremium(enqueueJob) : enqueueJob())}
    />
  );
  return (
    <Screen hasTabBar header={header} footer={!missingModelTitle && submitButton}>
      <ScrollContent ref={scrollRef}>
        {missingModelTitle ? <ModelRequiredCard task={type} title={missingModelTitle} /> : null}
        {!missingModelTitle && (featuredJob ? <JobCanvas creation={featuredJob} /> : introduction)}
        {children}
        <JobList activeTitle="Queue" jobs={jobs.filter(job => job.id !== featuredJob?.id)} />
      </ScrollContent>
    </Screen>
  );
}
