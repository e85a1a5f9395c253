import { startFakeHub, type FakeHub, type FakeRepository } from '../../test/hub/fakeHub';
import { createSampleRepositories } from '../fakes/sampleRepositories';

/** Slow enough to see the progress of a sample model. */
const BYTES_PER_SECOND = 6e6;

let repositories: FakeRepository[] | undefined;

/** Starts a fake hub for one session, unless HUB_URL names another hub. */
export async function openPreviewHub(): Promise<Pick<FakeHub, 'url' | 'close'>> {
  const { HUB_URL } = process.env;
  if (HUB_URL) return { url: HUB_URL.replace(/\/$/, ''), close: async () => undefined };
  repositories ??= createSampleRepositories();
  return startFakeHub(repositories, BYTES_PER_SECOND);
}
