import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { ZodType } from 'zod';
import type { HttpResponse, SecretStore } from '../native';
import { parseRetryAfterMs, waitForDelay, type Network, type NetworkPurpose } from '../network';
import { createStatusError, HubError } from './hubErrors';
import { getHubToken } from './hubToken';
import type { ModelHub } from './modelHub';
import {
  errorResponseSchema,
  listingResponseSchema,
  searchResponseSchema,
} from './modelScopeSchemas';

export const MODEL_SCOPE_URL = 'https://modelscope.cn';
export const MAX_QUERY_LENGTH = 100;

const PAGE_SIZE = 20;
const MAX_RESULT_COUNT = 3000;
const DEFAULT_REVISION = 'master';
const REQUEST_LIMITS = { maxResponseBytes: 8e6, timeoutMs: 20_000 };
const RETRY_DELAYS_MS = [500, 2000];
/** The CDN answers 403 to a request without one. */
const USER_AGENT = 'Atoll';

interface HubDependencies {
  hubUrl: string;
  network: Network;
  secretStore: SecretStore;
}

function encodeQuery(parameters: Record<string, string | number>): string {
  return Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}

function encodeRepoId(repoId: string): string {
  return repoId.split('/').map(encodeURIComponent).join('/');
}

function parseResponse<Body>(
  { status, body }: HttpResponse,
  schema: ZodType<Body>,
  isGated: boolean
): Body {
  if (status !== 200) throw createStatusError(status, isGated);
  let json: unknown;
  try {
    json = JSON.parse(utf8toStringLoose(body));
  } catch {
    throw new HubError('invalid_response', 'The response body is not JSON');
  }
  const errorCode = errorResponseSchema.safeParse(json).data;
  // Only a code below 600 is an HTTP status. The hub's own codes are much larger.
  if (errorCode !== undefined) throw createStatusError(errorCode < 600 ? errorCode : 500, isGated);
  const result = schema.safeParse(json);
  if (!result.success) throw new HubError('invalid_response', result.error.message);
  return result.data;
}

export function createModelScopeHub({ hubUrl, network, secretStore }: HubDependencies): ModelHub {
  async function createHeaders(isGated: boolean): Promise<Record<string, string>> {
    const token = isGated ? await getHubToken(secretStore) : null;
    return {
      'User-Agent': USER_AGENT,
      ...(token && { Authorization: `Bearer ${token}`, Cookie: `m_session_id=${token}` }),
    };
  }

  async function sendWithRetries(
    purpose: NetworkPurpose,
    path: string,
    isGated: boolean,
    signal?: AbortSignal
  ): Promise<HttpResponse> {
    const request = {
      ...REQUEST_LIMITS,
      url: `${hubUrl}${path}`,
      headers: await createHeaders(isGated),
      signal,
    };
    for (let retryCount = 0; ; retryCount++) {
      const response = await network.sendRequest(purpose, request);
      const { status, headers } = response;
      // The hub sometimes answers a public listing with one spurious 403.
      const isTransient = status === 429 || status >= 500 || (status === 403 && retryCount === 0);
      if (!isTransient || retryCount === RETRY_DELAYS_MS.length) return response;
      await waitForDelay(parseRetryAfterMs(headers) ?? RETRY_DELAYS_MS[retryCount], signal);
    }
  }

  return {
    async searchRepositories(query, pageNumber, signal) {
      const search = Array.from(query.trim()).slice(0, MAX_QUERY_LENGTH).join('');
      const parameters = encodeQuery({
        search,
        sort: 'downloads',
        page_number: pageNumber,
        page_size: PAGE_SIZE,
      });
      const response = await sendWithRetries(
        'hub_search',
        `/openapi/v1/models?${parameters}`,
        false,
        signal
      );
      const { data } = parseResponse(response, searchResponseSchema, false);
      return {
        repositories: (data.models ?? []).map(model => ({
          id: model.id,
          name: model.id.slice(model.id.indexOf('/') + 1),
          license: model.license || null,
          downloadCount: model.downloads ?? 0,
          sizeBytes: model.file_size ?? 0,
          isGated: Boolean(model.gated || model.private),
        })),
        nextPageNumber:
          pageNumber * PAGE_SIZE < Math.min(data.total_count, MAX_RESULT_COUNT)
            ? pageNumber + 1
            : null,
      };
    },
    async listFiles({ repoId, revision = DEFAULT_REVISION, isGated }, signal) {
      const path = `/api/v1/models/${encodeRepoId(repoId)}/repo/files?${encodeQuery({ Revision: revision, Recursive: 'True' })}`;
      const response = await sendWithRetries('hub_files', path, isGated, signal);
      const { Files } = parseResponse(response, listingResponseSchema, isGated).Data;
      // A file without a checksum could never become ready.
      return (Files ?? []).flatMap(file =>
        file.Type === 'blob' && file.Sha256
          ? [
              {
                name: file.Path,
                sizeBytes: file.Size,
                sha256: file.Sha256.toLowerCase(),
                revision: file.Revision || revision,
              },
            ]
          : []
      );
    },
    createFileRequest: async ({ repoId, isGated }, file) => ({
      url: `${hubUrl}/api/v1/models/${encodeRepoId(repoId)}/repo?${encodeQuery({ Revision: file.revision, FilePath: file.name })}`,
      headers: { ...(await createHeaders(isGated)), 'Accept-Encoding': 'identity' },
    }),
    getRepositoryPageUrl: repoId => `${hubUrl}/models/${encodeRepoId(repoId)}`,
    getTokenPageUrl: () => `${hubUrl}/my/myaccesstoken`,
  };
}
