import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useApp';

type CameraPermissionStatus = 'checking' | 'asking' | 'granted' | 'denied';

/** Asks for the permission once, and detects a grant made later in the system settings. */
export function useCameraPermission(): CameraPermissionStatus {
    const { permissions } = useServices();
    const [status, setStatus] = useState<CameraPermissionStatus>('checking');

    useEffect(() => {
        async function requestAccess(): Promise<boolean> {
            if (await permissions.isGranted('camera')) return true;
            setStatus('asking');
            return permissions.requestPermission('camera');
        }

        async function detectGrant(): Promise<void> {
            if (await permissions.isGranted('camera')) setStatus('granted');
        }

        requestAccess().then(
            (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
            () => setStatus('denied'),
        );
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') void detectGrant();
        });
        return () => subscription.remove();
    }, [permissions]);

    return status;
}
