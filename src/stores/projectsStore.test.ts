import { getSequence } from '@/domain/sequence';

import {
    deleteSource,
    listDocumentPaths,
    listReferencedPaths,
    listStoredProjects,
    restartStores,
    startWithProject,
} from '../../test/support/storedProjects';
import { writeCachedVideo } from '../../test/support/testServices';

const TWO_CLIPS = { videos: [{}, {}], transitions: [{ mode: 'stutter' }] };

it('starts a new project at the default quality', async () => {
    const { projects, settings } = await startWithProject();
    settings.updateSettings({ defaultQuality: 'high' });

    expect(projects.createProject()).toMatchObject({
        exportQuality: 'high',
        exportBitrateMbps: 14,
    });
});

it('copies the demo with its trims and transitions', async () => {
    const { projects } = await startWithProject();

    const demo = await projects.createDemoProject();

    expect(demo).toMatchObject({
        name: 'Sunset bloom',
        isDemoCopy: true,
        clips: [2000, 4000, 4000, 3000].map((trimOutMs) => ({ trimOutMs })),
        transitions: [{ mode: 'flow' }, { mode: 'repeat' }, { mode: 'stutter' }],
    });
});

it('does not write the record again for the cover of an unchanged preview', async () => {
    const { services, projects, project } = await startWithProject(TWO_CLIPS);
    const previewPath = writeCachedVideo(services.files).path;
    const setRecord = jest.spyOn(services.records, 'setRecord');

    await projects.updateCover(project.id, previewPath, 0);
    await projects.updateCover(project.id, previewPath, 0);

    expect(setRecord).toHaveBeenCalledTimes(1);
});

it('gives a duplicate the same frame plan', async () => {
    const { projects, project } = await startWithProject(TWO_CLIPS);

    const copy = await projects.duplicateProject(project.id);

    expect(getSequence(copy).plan).toEqual(getSequence(project).plan);
});

it('keeps exactly the files of a duplicate after the original is deleted', async () => {
    const { services, projects, project } = await startWithProject(TWO_CLIPS);
    const copy = await projects.duplicateProject(project.id);

    await projects.deleteProject(project.id);

    expect(listDocumentPaths(services)).toEqual(listReferencedPaths(copy));
});

it('deletes a project even if no record can be written', async () => {
    const { services, projects, project } = await startWithProject(TWO_CLIPS);
    services.records.setRecord = () => {
        throw new Error('write failed');
    };

    await projects.deleteProject(project.id);

    expect(listDocumentPaths(services)).toEqual([]);
});

it('leaves nothing of a duplicate that fills the disk', async () => {
    const { services, projects, project } = await startWithProject(TWO_CLIPS);
    services.files.setCapacity(400);

    await expect(projects.duplicateProject(project.id)).rejects.toMatchObject({ code: 'NO_SPACE' });

    expect(listStoredProjects(services)).toEqual([project]);
    expect(listDocumentPaths(services)).toEqual(listReferencedPaths(project));
});

it('duplicates a project that has a missing source', async () => {
    const { services, projects, project } = await startWithProject(TWO_CLIPS);
    deleteSource(services, project.clips[0]);

    expect((await projects.duplicateProject(project.id)).clips).toHaveLength(2);
});

it('keeps an unreadable record and all of its files, even those pending deletion', async () => {
    const { services, projects, project } = await startWithProject(TWO_CLIPS);
    projects.updateProject(project.id, () => ({ ...project, clips: [] }));
    services.records.setRecord(`project/${project.id}`, '{"schema');

    await restartStores(services);

    expect(services.records.getRecord(`project/${project.id}`)).toBe('{"schema');
    expect(listDocumentPaths(services)).toEqual(listReferencedPaths(project));
});

it('keeps the files of a project whose record is lost', async () => {
    const { services, project } = await startWithProject(TWO_CLIPS);
    services.records.deleteRecord(`project/${project.id}`);

    await restartStores(services);

    expect(listDocumentPaths(services)).toEqual(listReferencedPaths(project));
});
