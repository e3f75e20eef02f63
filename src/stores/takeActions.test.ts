import { MoshError } from '@mosh-engine';

import {
    getStoredProject,
    restartStores,
    startWithProject,
} from '../../test/support/storedProjects';
import { writeCachedVideo } from '../../test/support/testServices';

async function leaveRecording(video) {
    const { services, takes, project } = await startWithProject();
    takes.beginTake(project.id);
    writeCachedVideo(services.files, video, 'Camera');
    return { services, project };
}

it('deletes a recording that the camera never finalised', async () => {
    const { services } = await leaveRecording({ errorCode: 'SOURCE_UNREADABLE' });

    await restartStores(services);

    expect(services.files.listFiles('')).toEqual([]);
});

it('keeps a recording through a decoder failure', async () => {
    const { services, project } = await leaveRecording({});
    jest.spyOn(services.transcoder, 'extractFrame').mockRejectedValueOnce(
        new MoshError('SOURCE_UNREADABLE', 'the decoder failed'),
    );

    await restartStores(services);
    await restartStores(services);

    expect(getStoredProject(services, project.id).clips).toHaveLength(1);
});
