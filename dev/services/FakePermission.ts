import type { PermissionStatus } from '@/services/types';

export class FakePermission {
  permission: PermissionStatus = 'granted';
  /** The user's answer when the system prompt is shown. */
  promptResponse: PermissionStatus = 'granted';

  getPermission = async (): Promise<PermissionStatus> => this.permission;

  requestPermission = async (): Promise<PermissionStatus> => {
    if (this.permission === 'undetermined') this.permission = this.promptResponse;
    return this.permission;
  };
}
