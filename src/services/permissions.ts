/** "microphone" covers speech recognition too, which iOS asks about separately. */
export type Permission = 'microphone' | 'camera' | 'contacts' | 'notifications';

export interface Permissions {
  has(permission: Permission): Promise<boolean>;
  /** Shows the system's prompt, unless the owner has already answered it. */
  request(permission: Permission): Promise<boolean>;
  openSystemSettings(): void;
}
