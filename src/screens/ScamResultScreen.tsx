import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { describeCheck } from '../components/scam/describeCheck';
import { EvidenceCard } from '../components/scam/EvidenceCard';
import { FindingRow } from '../components/scam/FindingRow';
import { VerdictCard } from '../components/scam/VerdictCard';
import { scamChecks } from '../database/schema/scam';
import {
  Button,
  Card,
  ListGroup,
  LoadingState,
  Notice,
  Screen,
  ScrollContent,
  Section,
  StackHeader,
  Text,
} from '../design';
import type { RootScreenProps } from '../navigation/routes';
import { addSecondOpinion, findScamCheck, listFindings, type ScamCheck } from '../scam';
import { useLiveQuery, useRuntime } from '../state';

export function ScamResultScreen({
  navigation,
  route,
}: RootScreenProps<'ScamResult'>): ReactElement {
  const { checkId, isNew } = route.params;
  const { data: check } = useLiveQuery(['scamCheck', checkId], [scamChecks], database =>
    findScamCheck(database, checkId)
  );
  return (
    <Screen
      header={<StackHeader title="Scam Check" />}
      footer={
        <Button
          label="Check another message"
          variant="secondary"
          onPress={() => navigation.popTo('ScamCheck')}
        />
      }
    >
      {check ? <CheckDetails check={check} isNew={isNew} /> : <LoadingState />}
    </Screen>
  );
}

function CheckDetails({ check, isNew }: { check: ScamCheck; isNew: boolean }): ReactElement {
  const runtime = useRuntime();
  const secondOpinion = useQuery({
    queryKey: ['secondOpinion', check.id],
    queryFn: ({ signal }) => addSecondOpinion(runtime, check, signal).then(() => null),
    enabled: isNew,
    staleTime: Infinity,
  });
  const { tone, advice } = describeCheck(check);
  // Weak signals in a message that is safe overall would only alarm.
  const findings = check.verdict === 'safe' ? [] : listFindings(check);
  return (
    <ScrollContent>
      <VerdictCard check={check} />
      {secondOpinion.isFetching && (
        <Notice tone="accent" icon="brain" text="Your model is taking a second look…" />
      )}
      {secondOpinion.isError && (
        <Notice
          tone="textSecondary"
          text="Your model couldn’t take a second look, so this is from Atoll’s own checks."
        />
      )}
      <EvidenceCard text={check.inputText} findings={findings} tone={tone} />
      {findings.length > 0 && (
        <Section title="Why">
          <ListGroup>
            {findings.map(finding => (
              <FindingRow key={finding.signal} finding={finding} tone={tone} />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title="What to do">
        <Card>
          <Text color="textSecondary">{advice}</Text>
        </Card>
      </Section>
    </ScrollContent>
  );
}
