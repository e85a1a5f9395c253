import type { ReactElement } from 'react';
import type { Creation } from '../../creations';
import { ListGroup, Section } from '../../design';
import { JobStatus } from './JobStatus';
import { isJobActive } from './useJobs';

const STATUS_ORDER: Creation['status'][] = ['running', 'queued', 'failed', 'canceled'];

interface JobListProps {
  /** Applies while a job is running or queued. */
  activeTitle: string;
  jobs: Creation[];
}

export function JobList({ activeTitle, jobs }: JobListProps): ReactElement | null {
  if (jobs.length === 0) return null;
  const sortedJobs = STATUS_ORDER.flatMap(status => jobs.filter(job => job.status === status));
  return (
    <Section title={jobs.some(isJobActive) ? activeTitle : 'Not finished'}>
      <ListGroup>
        {sortedJobs.map(job => (
          <JobStatus key={job.id} job={job} showsTitle />
        ))}
      </ListGroup>
    </Section>
  );
}
