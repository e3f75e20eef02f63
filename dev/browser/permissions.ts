import { noop } from 'es-toolkit';

import type { Permission, PermissionService } from '@/services/types';

import type { Scenario, Scenarios } from './scenarios';

const DENIAL_SCENARIOS: Record<Permission, Scenario> = {
    camera: 'camera-denied',
    readGallery: 'photos-denied',
    writeGallery: 'save-denied',
};

/** Grants every permission that no scenario denies or leaves pending. */
export function createScenarioPermissions(scenarios: Scenarios): PermissionService {
    let hasOpenedSettings = false;

    function isPending(permission: Permission): boolean {
        return permission === 'camera' && scenarios.has('camera-asking');
    }

    function isGranted(permission: Permission): Promise<boolean> {
        const isDenied = scenarios.has(DENIAL_SCENARIOS[permission]) && !hasOpenedSettings;
        return Promise.resolve(!isDenied && !isPending(permission));
    }

    return {
        isGranted,
        requestPermission: (permission) =>
            isPending(permission) ? new Promise(noop) : isGranted(permission),
        /** Simulates a user who grants every permission and returns to the app. */
        openSettings(): Promise<void> {
            hasOpenedSettings = true;
            document.dispatchEvent(new Event('visibilitychange'));
            return Promise.resolve();
        },
    };
}
