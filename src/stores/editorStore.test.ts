import { moveClip, removeClip, updateClip, updateTransition } from '@/domain/edits';

import {
    getStoredProject,
    listDocumentPaths,
    listReferencedPaths,
    restartStores,
    startWithProject,
} from '../../test/support/storedProjects';
import {
    createTestServices,
    readJsonFile,
    writeCachedVideo,
} from '../../test/support/testServices';

const EDITS = {
    trim: (project) => updateClip(project, project.clips[1].id, { trimInMs: 500, trimOutMs: 2500 }),
    reorder: (project) => moveClip(project, project.clips[1].id, 0),
    transition: (project) => updateTransition(project, project.clips[1].id, { mode: 'flow' }),
    deletion: (project) => removeClip(project, project.clips[1].id),
};

async function startEditing() {
    const app = await startWithProject({ videos: [{}, {}] });

    async function readContent() {
        await app.editor.refreshImages(app.project.id);
        const { clips, transitions } = getStoredProject(app.services, app.project.id);
        return { clips, transitions };
    }

    return { ...app, readContent };
}

it.each(Object.keys(EDITS))('undoes a %s', async (editName) => {
    const { editor, project, readContent } = await startEditing();
    const original = await readContent();
    editor.editProject(project.id, EDITS[editName]);
    expect(await readContent()).not.toEqual(original);

    editor.undoEdit(project.id);

    expect(await readContent()).toEqual(original);
});

it.each(Object.keys(EDITS))('redoes a %s', async (editName) => {
    const { editor, project, readContent } = await startEditing();
    editor.editProject(project.id, EDITS[editName]);
    const edited = await readContent();

    editor.undoEdit(project.id);
    editor.redoEdit(project.id);

    expect(await readContent()).toEqual(edited);
});

it('keeps a take that was added after the undone edit', async () => {
    const { services, editor, takes, project, readContent } = await startEditing();
    editor.editProject(project.id, EDITS.deletion);
    await takes.saveTake(project.id, writeCachedVideo(services.files, {}, 'Camera').path);

    editor.undoEdit(project.id);
    editor.undoEdit(project.id);

    expect((await readContent()).clips.map(({ origin }) => origin)).toEqual([
        'gallery',
        'gallery',
        'camera',
    ]);
});

it('discards the redo steps after a new edit', async () => {
    const { editor, project } = await startEditing();
    editor.editProject(project.id, EDITS.trim);
    editor.undoEdit(project.id);

    editor.editProject(project.id, EDITS.reorder);

    expect(editor.getState().histories[project.id].redoStack).toEqual([]);
});

it('adds no undo step for an edit that changes nothing', async () => {
    const { editor, project } = await startEditing();

    editor.editProject(project.id, (current) => moveClip(current, current.clips[0].id, 0));

    expect(editor.getState().histories).toEqual({});
});

it('keeps the state if the record cannot be written', async () => {
    const { services, editor, projects, project } = await startEditing();
    jest.spyOn(services.records, 'setRecord').mockImplementation(() => {
        throw new Error('write failed');
    });

    expect(() => editor.editProject(project.id, EDITS.trim)).toThrow('write failed');
    expect(projects.getProject(project.id)).toEqual(project);
});

it('moves lastFramePath to the last rendered frame after a trim', async () => {
    const { services, editor, project, readContent } = await startEditing();

    editor.editProject(project.id, EDITS.trim);

    const { lastFramePath } = (await readContent()).clips[1];
    expect(readJsonFile(services.files, `/documents/${lastFramePath}`).timeMs).toBeCloseTo(
        2500 - 1000 / 24,
    );
});

it('keeps the files of a deleted clip while undo is possible', async () => {
    const { services, editor, project, readContent } = await startEditing();

    editor.editProject(project.id, EDITS.deletion);
    await readContent();

    expect(listDocumentPaths(services)).toEqual(listReferencedPaths(project));
});

it.each(['deletion', 'trim'])(
    'deletes the files that a %s replaced when the project closes',
    async (editName) => {
        const { services, editor, project, readContent } = await startEditing();
        editor.editProject(project.id, EDITS[editName]);

        await editor.closeProject(project.id);

        expect(listDocumentPaths(services)).toEqual(listReferencedPaths(await readContent()));
    },
);

it('keeps the files of a clip whose deletion was undone', async () => {
    const { services, editor, project } = await startEditing();
    editor.editProject(project.id, EDITS.deletion);
    editor.undoEdit(project.id);

    await restartStores(services);

    expect(listDocumentPaths(services)).toEqual(listReferencedPaths(project));
});

it('finds every source after the documents directory has moved', async () => {
    const { services, project } = await startEditing();
    const movedServices = {
        ...createTestServices({ documentDirectory: '/moved' }),
        records: services.records,
    };
    for (const path of listDocumentPaths(services)) {
        movedServices.files.createDirectory(`/moved/${path.slice(0, path.lastIndexOf('/'))}`);
        movedServices.files.writeFile(
            `/moved/${path}`,
            services.files.readFile(`/documents/${path}`),
        );
    }

    const { editor } = (await restartStores(movedServices)).stores;
    editor.checkSources(project.id);

    expect(editor.getState().missingClipIds).toEqual({});
});

it('treats an empty source file as missing', async () => {
    const { services, editor, project } = await startEditing();
    services.files.writeFile(`/documents/${project.clips[1].sourcePath}`, new Uint8Array());

    editor.checkSources(project.id);

    expect(editor.getState().missingClipIds[project.id]).toEqual([project.clips[1].id]);
});
