import RNFS from 'react-native-fs';

const FILE_SCHEME = 'file://';

export const ROOT_DIRECTORY = `${RNFS.DocumentDirectoryPath}/atoll`;

export function resolvePath(path: string): string {
  return `${ROOT_DIRECTORY}/${path}`;
}

export function convertPathToUri(absolutePath: string): string {
  return `${FILE_SCHEME}${encodeURI(absolutePath)}`;
}

/** A content:// URI has no path, and is returned unchanged. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

export function getFileUri(path: string): string {
  return convertPathToUri(resolvePath(path));
}
