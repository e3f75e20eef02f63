import { attemptAsync, mapValues, range } from 'es-toolkit';

import { removeClip } from '@/domain/edits';
import { getSequence } from '@/domain/sequence';

import { createStores } from './createStores';
import {
    getStoredProject,
    listDocumentPaths,
    listReferencedPaths,
    listStoredProjects,
    restartStores,
    storeProject,
} from '../../test/support/storedProjects';
import { createTestServices, writeCachedVideo } from '../../test/support/testServices';

const ACTIONS = {
    import: ({ imports }, project, files) =>
        imports.importVideos(project.id, [writeCachedVideo(files), writeCachedVideo(files)]),
    recording: ({ takes }, project, files) =>
        takes.saveTake(project.id, writeCachedVideo(files, {}, 'Camera').path),
    duplicate: ({ projects }, project) => projects.duplicateProject(project.id),
    'clip duplicate': ({ imports }, project) => imports.duplicateClip(project.clips[0]),
    demo: ({ projects }) => projects.createDemoProject(),
    export: ({ exporter }, project) => exporter.startExport(getSequence(project), project.name),
    'project deletion': ({ projects }, project) => projects.deleteProject(project.id),
    'clip deletion': ({ editor }, project) => {
        editor.editProject(project.id, (current) => removeClip(current, project.clips[1].id));
        return editor.closeProject(project.id);
    },
};

/** An "error" fails the call at `faultIndex`; a "crash" also fails every later call. */
function injectFault(services, faultKind, faultIndex) {
    const counter = { callCount: 0 };

    function wrapOperation(operation) {
        if (typeof operation !== 'function') return operation;
        return (...args) => {
            const callIndex = counter.callCount++;
            const isFailing =
                faultKind === 'crash' ? callIndex >= faultIndex : callIndex === faultIndex;
            if (isFailing) throw new Error(`injected fault at callIndex ${callIndex}`);
            return operation(...args);
        };
    }

    const faultyServices = { ...services };
    for (const name of ['files', 'records', 'transcoder', 'thumbnails']) {
        faultyServices[name] = mapValues(services[name], wrapOperation);
    }
    return { faultyServices, counter };
}

async function runAction(actionName, faultKind, faultIndex) {
    const services = createTestServices();
    const otherProject = await storeProject(services, { videos: [{}] });
    const project = await storeProject(services, { videos: [{}, {}] });
    const { faultyServices, counter } = injectFault(services, faultKind, faultIndex);
    // Faults start after this set-up.
    counter.callCount = -Infinity;
    const stores = createStores(faultyServices);
    stores.takes.beginTake(project.id);
    counter.callCount = 0;

    await attemptAsync(async () => ACTIONS[actionName](stores, project, services.files));
    await stores.projects.runLocked(project.id, () => restartStores(services));

    return { services, project, otherProject, callCount: counter.callCount };
}

/** Runs the action once per service call that it makes, failing that call, and restarts. */
async function runWithEachFault(actionName, faultKind) {
    const { callCount } = await runAction(actionName, faultKind, Infinity);
    expect(callCount).toBeGreaterThan(3);
    return Promise.all(
        range(callCount).map((faultIndex) => runAction(actionName, faultKind, faultIndex)),
    );
}

describe.each(['error', 'crash'])('after each possible %s and a restart', (faultKind) => {
    it.each(Object.keys(ACTIONS))(
        '%s leaves exactly the files that records refer to',
        async (actionName) => {
            for (const { services } of await runWithEachFault(actionName, faultKind)) {
                expect(listDocumentPaths(services)).toEqual(
                    listReferencedPaths(...listStoredProjects(services)),
                );
                expect(services.files.listFiles('/cache')).toEqual([]);
            }
        },
    );

    it.each(Object.keys(ACTIONS))('%s leaves other projects unchanged', async (actionName) => {
        for (const { services, otherProject } of await runWithEachFault(actionName, faultKind)) {
            expect(getStoredProject(services, otherProject.id)).toEqual(otherProject);
        }
    });

    it.each(['import', 'recording', 'duplicate', 'export'])(
        '%s loses no saved clip',
        async (actionName) => {
            for (const { services, project } of await runWithEachFault(actionName, faultKind)) {
                expect(getStoredProject(services, project.id).clips.slice(0, 2)).toEqual(
                    project.clips,
                );
            }
        },
    );

    it('a take is in its project exactly once', async () => {
        for (const { services, project } of await runWithEachFault('recording', faultKind)) {
            const origins = getStoredProject(services, project.id).clips.map(
                ({ origin }) => origin,
            );
            expect(origins).toEqual(['gallery', 'gallery', 'camera']);
        }
    });
});
