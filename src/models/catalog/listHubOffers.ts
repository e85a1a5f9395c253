import type { HubFile, HubRepository } from '../../hub';
import { estimateMemoryBytes, getMemoryBudgetBytes } from '../deviceFit';
import type { HubModelRequest } from '../downloads/downloadTypes';
import { hasProjectorName } from '../formats/ggufFormat';
import type { ModelFormat } from '../formats/modelFormat';
import { sumSizeBytes } from '../modelStorage';

const QUANT_PATTERN = /(?:^|[-_./])(I?Q\d(?:_[A-Z0-9]{1,3})*|BF16|FP?16|FP?32)(?=[-.]|$)/i;
/** The best trade of quality against size on a phone comes first. */
const PREFERRED_QUANTS = ['Q4_K_M', 'Q4_K_S', 'Q4_0', 'IQ4_XS', 'Q5_K_M', 'Q6_K', 'Q8_0', 'Q3_K_M'];

/** One runnable model in a repository. */
export interface HubOffer extends HubModelRequest {
  sizeBytes: number;
  isRecommended: boolean;
}

function getQuantRank({ quant }: HubOffer): number {
  const index = PREFERRED_QUANTS.indexOf(quant ?? '');
  return index === -1 ? PREFERRED_QUANTS.length : index;
}

/** Returns the recommended offer, if any fits the device, then the others in order of size. */
export function listHubOffers(
  formats: ModelFormat[],
  repository: HubRepository,
  repositoryFiles: HubFile[],
  totalMemoryBytes: number
): HubOffer[] {
  const offers = formats
    .flatMap(format =>
      format.listFileSets(repositoryFiles).map((files): HubOffer => ({
        name: repository.name.replace(/[-_]GGUF$/i, ''),
        expectedKind: files.some(hasProjectorName) ? 'vision' : format.kinds[0],
        repoId: repository.id,
        isGated: repository.isGated,
        license: repository.license,
        fileNames: files.map(file => file.name),
        quant: QUANT_PATTERN.exec(files[0].name)?.[1].toUpperCase(),
        sizeBytes: sumSizeBytes(files),
        isRecommended: false,
      }))
    )
    .sort((left, right) => left.sizeBytes - right.sizeBytes);
  const [recommended] = offers
    .filter(offer => estimateMemoryBytes(offer.sizeBytes) <= getMemoryBudgetBytes(totalMemoryBytes))
    .sort((left, right) => getQuantRank(left) - getQuantRank(right));
  if (!recommended) return offers;
  return [
    { ...recommended, isRecommended: true },
    ...offers.filter(offer => offer !== recommended),
  ];
}
