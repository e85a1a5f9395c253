export type PermissionName = 'camera' | 'microphone' | 'photos' | 'savePhotos';

/** `limited` means access to the photos that the user selected. */
export type PermissionStatus = 'granted' | 'limited' | 'denied' | 'undetermined';

export interface Permissions {
  /** Android reports a permission that the user denied as `undetermined`. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system's prompt if it still may. */
  requestPermission(name: PermissionName): Promise<Exclude<PermissionStatus, 'undetermined'>>;
  openSystemSettings(): Promise<void>;
}
