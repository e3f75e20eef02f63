import { router } from 'expo-router';

// router.navigate, unlike push, opens a screen once after a double tap.

export function goBack(): void {
    if (router.canGoBack()) router.back();
    else openProjects();
}

export function openProjects(): void {
    router.dismissTo('/');
}

export function openSettings(): void {
    router.navigate('/settings');
}

export function openEditor(projectId: string): void {
    router.navigate(`/project/${projectId}`);
}

export function openCamera(projectId: string): void {
    router.navigate(`/project/${projectId}/camera`);
}

export function openExport(projectId: string): void {
    router.navigate(`/project/${projectId}/export`);
}

export function openClipDetail(projectId: string, clipId: string): void {
    router.navigate(`/project/${projectId}/clip/${clipId}`);
}

export function openTransition(projectId: string, clipId: string): void {
    router.navigate(`/project/${projectId}/transition/${clipId}`);
}
