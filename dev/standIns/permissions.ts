import { createStore } from 'zustand/vanilla';
import type { Permission, Permissions } from '@/services/permissions';

export function createPermissionsStandIn() {
  const controls = createStore<Record<Permission, boolean>>(() => ({
    microphone: true,
    camera: true,
    contacts: true,
    notifications: true,
  }));
  /** What the owner was shown, in order. */
  const shown: (Permission | 'system settings')[] = [];

  const permissions: Permissions = {
    has: async (permission) => controls.getState()[permission],
    request(permission) {
      shown.push(permission);
      return permissions.has(permission);
    },
    openSystemSettings: () => shown.push('system settings'),
  };
  return { ...permissions, controls, shown };
}
