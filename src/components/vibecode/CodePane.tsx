import { useState, type ReactElement } from 'react';
import { IconButton } from '../../design';
import type { ProjectFiles } from '../../vibecode';
import { CodeViewer } from './CodeViewer';

export function CodePane({
  files,
  onEditFile,
}: {
  files: ProjectFiles;
  onEditFile(path: string): void;
}): ReactElement {
  const [pickedPath, setPickedPath] = useState<string>();
  const paths = Object.keys(files);
  const path = paths.find(candidate => candidate === pickedPath) ?? paths[0];
  const editButton = (
    <IconButton
      icon="pencil-outline"
      iconSize={20}
      label={`Edit ${path}`}
      onPress={() => onEditFile(path)}
    />
  );
  return (
    <CodeViewer
      files={files}
      path={path}
      isStreaming={false}
      accessory={editButton}
      onSelectPath={setPickedPath}
    />
  );
}
