import { updateTransition } from '@/domain/edits';
import { loadProjects } from '@/storage/projectRepository';
import { createStores } from '@/stores/createStores';
import { startApp } from '@/stores/startApp';

import { createTestServices, writeCachedVideo } from './testServices';

/**
 * Stores a project as an earlier run of the app would have. `videos` are partial VideoInfo objects,
 * transitions[i] leads into videos[i + 1], and any other field overrides the project's.
 */
export async function storeProject(services, { videos = [], transitions = [], ...fields } = {}) {
    const { projects, imports } = createStores(services);
    const { id } = projects.createProject();
    await imports.importVideos(
        id,
        videos.map((video) => writeCachedVideo(services.files, video)),
    );
    for (const [index, transition] of transitions.entries()) {
        projects.updateProject(id, (project) =>
            updateTransition(project, project.clips[index + 1].id, transition),
        );
    }
    projects.updateProject(id, (project) => ({ ...project, ...fields }));
    return projects.getProject(id);
}

export function listStoredProjects(services) {
    return Object.values(loadProjects(services.records).projectsById);
}

export function getStoredProject(services, projectId) {
    return loadProjects(services.records).projectsById[projectId];
}

export function deleteSource({ files }, clip) {
    files.deleteFile(`${files.documentDirectory}/${clip.sourcePath}`);
}

/** Stores a project (see storeProject), then starts the app's stores without its screens. */
export async function startWithProject(projectOptions, services = createTestServices()) {
    const project = await storeProject(services, projectOptions);
    return { services, project, ...startApp(services).stores };
}

export async function restartStores(services) {
    const app = startApp(services);
    await app.takeRecovery;
    return app;
}

/** Returns the sorted relative paths of all files in the documents directory. */
export function listDocumentPaths({ files }) {
    return files
        .listFiles(files.documentDirectory)
        .map(({ path }) => path.slice(files.documentDirectory.length + 1))
        .sort();
}

/** Returns the sorted relative paths that the records of `projects` refer to. */
export function listReferencedPaths(...projects) {
    return projects
        .flatMap((project) => project.clips)
        .flatMap((clip) => [clip.sourcePath, clip.thumbnailPath, clip.lastFramePath])
        .sort();
}
