import type { ReactElement } from 'react';
import { vibeVersions } from '../../database/schema/vibecode';
import { Button, Sheet, Text } from '../../design';
import { useLiveQuery } from '../../state';
import { diffFiles, findVersion, type VibeVersion } from '../../vibecode';
import { DiffView } from './DiffView';

interface VersionSheetProps {
  projectId: string;
  number: number;
  isCurrent: boolean;
  onRestore(version: VibeVersion): void;
  onClose(): void;
}

export function VersionSheet({
  projectId,
  number,
  isCurrent,
  onRestore,
  onClose,
}: VersionSheetProps): ReactElement | null {
  const { data } = useLiveQuery(
    ['versionDiff', projectId, number],
    [vibeVersions],
    async database => {
      const [version, previous] = await Promise.all([
        findVersion(database, projectId, number),
        findVersion(database, projectId, number - 1),
      ]);
      return version && { version, diffs: diffFiles(previous?.files ?? {}, version.files) };
    }
  );
  if (!data) return null;
  return (
    <Sheet title={`Version ${number}`} onClose={onClose}>
      {closeSheet => (
        <>
          <Text color="textSecondary">{data.version.prompt}</Text>
          {!isCurrent && (
            <Button
              label="Roll back to this version"
              icon="history"
              onPress={() => closeSheet(() => onRestore(data.version))}
            />
          )}
          {data.diffs.map(diff => (
            <DiffView key={diff.path} {...diff} />
          ))}
        </>
      )}
    </Sheet>
  );
}
