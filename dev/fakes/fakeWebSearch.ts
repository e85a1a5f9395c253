import type { WebResult, WebSearch } from '../../src/native';
import type { FakePhone } from './fakePhone';

/** A query with this word is refused, as by a service that limits its rate. */
export const REFUSED_WORD = 'refuse';

const SAMPLE_RESULTS: WebResult[] = [
  {
    title: 'Ferry timetable',
    url: 'https://ferry.example/times',
    snippet: 'Sample result. Ferries leave every hour from 7:00 to 21:00.',
  },
  {
    title: 'Island guide',
    url: 'https://www.islands.example/guide',
    snippet: 'Sample result. The crossing takes 40 minutes.',
  },
];

export function createFakeWebSearch(phone: FakePhone): WebSearch {
  return {
    async searchWeb(query) {
      if (!phone.getState().isOnline) throw new Error('The search service is unreachable');
      if (query.includes(REFUSED_WORD)) throw new Error('The search service answered HTTP 429');
      return SAMPLE_RESULTS;
    },
  };
}
