import type { ReactElement } from 'react';
import type { Creation } from '../../creations';
import { ListGroup, Section } from '../../design';
import { JobStatus } from './JobStatus';

const STATUS_ORDER: Creation['status'][] = ['running', 'queued', 'failed', 'canceled'];

export function JobList({ title, jobs }: { title: string; jobs: Creation[] }): ReactElement | null {
  if (jobs.length === 0) return null;
  const sortedJobs = STATUS_ORDER.flatMap(status => jobs.filter(job => job.status === status));
  return (
    <Section title={title}>
      <ListGroup>
        {sortedJobs.map(job => (
          <JobStatus key={job.id} job={job} showsTitle />
        ))}
      </ListGroup>
    </Section>
  );
}
