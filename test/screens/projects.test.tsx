import { fireEvent, screen } from '@testing-library/react-native';

import { getPlayer, listCardLabels } from '../support/controls';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';
import { listStoredProjects, storeProject } from '../support/storedProjects';
import { createTestServices } from '../support/testServices';

const MODAL_ANIMATION_MS = 400;

async function renderProjects(...projects) {
    const services = createTestServices();
    for (const project of projects) await storeProject(services, { videos: [{}, {}], ...project });
    return renderApp(services);
}

async function pressModalButton(name) {
    await pressButton(name);
    // One modal closes, and then the next one opens.
    await advanceTime(MODAL_ANIMATION_MS);
    await advanceTime(MODAL_ANIMATION_MS);
}

async function chooseAction(projectName, actionName) {
    fireEvent(screen.getByRole('button', { name: new RegExp(`^${projectName},`) }), 'longPress');
    await advanceTime(MODAL_ANIMATION_MS);
    await pressModalButton(actionName);
}

function listTileNames() {
    return screen
        .queryAllByRole('button', { name: /, edited / })
        .map((tile) => tile.props.accessibilityLabel.split(',')[0]);
}

it('acceptance check 10: duplicate, rename and delete leave one project that plays', async () => {
    await renderProjects({ name: 'Tide' });

    await chooseAction('Tide', 'Duplicate');
    await chooseAction('Tide copy', 'Rename');
    fireEvent.changeText(screen.getByLabelText('Project name'), 'Wet paint');
    await pressModalButton('Save');
    await chooseAction('Tide', 'Delete');
    await pressModalButton('Delete');
    expect(listTileNames()).toEqual(['Wet paint']);

    await pressButton(/^Wet paint,/);
    expect(listCardLabels()).toEqual(['Clip 1, 4.0 s', 'Clip 2, 4.0 s']);
    expect(getPlayer().playing).toBe(true);
});

it('shows the name, clip count, duration and edit time on a tile', async () => {
    await renderProjects({ name: 'Tide' });

    expect(screen.getByRole('button', { name: /^Tide,/ })).toHaveTextContent(
        '0:08Tide2 clips · just now',
    );
});

it('lists the newest edit first', async () => {
    await renderProjects(
        { name: 'Older', updatedAt: '2020-01-01T00:00:00.000Z' },
        { name: 'Newer', updatedAt: '2021-01-01T00:00:00.000Z' },
    );

    expect(listTileNames()).toEqual(['Newer', 'Older']);
});

it('creates one untitled project after a double tap, and opens it', async () => {
    const { services } = await renderProjects();
    const button = screen.getByRole('button', { name: 'New project' });

    fireEvent.press(button);
    fireEvent.press(screen.getByLabelText('New project', { includeHiddenElements: true }));
    await advanceTime();

    expect(listStoredProjects(services)).toMatchObject([{ name: 'Untitled 1' }]);
    expect(screen.getByText('Add a clip')).toBeOnTheScreen();
});

it('copies the demo again under a new name', async () => {
    await renderProjects({ name: 'Sunset bloom' });

    await pressButton('Demo');

    expect(screen.getByRole('heading', { name: 'Sunset bloom 2' })).toBeOnTheScreen();
});

it.each([
    ['   ', 'Give your project a name.'],
    ['a'.repeat(61), 'Use 60 characters or fewer.'],
])('refuses the name %j', async (name, expectedMessage) => {
    await renderProjects({ name: 'Tide' });
    await chooseAction('Tide', 'Rename');

    fireEvent.changeText(screen.getByLabelText('Project name'), name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('renames a project from the Editor', async () => {
    const { services } = await renderProjects({ name: 'Tide' });
    await pressButton(/^Tide,/);
    await pressModalButton(/Aspect and quality/);
    await pressModalButton('Rename');

    fireEvent.changeText(screen.getByLabelText('Project name'), 'Wet paint');
    await pressModalButton('Save');

    expect(listStoredProjects(services)).toMatchObject([{ name: 'Wet paint' }]);
});

it('keeps the project if its deletion is cancelled', async () => {
    await renderProjects({ name: 'Tide' });

    await chooseAction('Tide', 'Delete');
    await pressModalButton('Cancel');

    expect(listTileNames()).toEqual(['Tide']);
});

it('names the cause if a duplicate does not fit', async () => {
    const { services } = await renderProjects({ name: 'Tide' });
    services.files.setCapacity(0);

    await chooseAction('Tide', 'Duplicate');

    expect(screen.getByText(/^Not enough storage/)).toBeOnTheScreen();
});

it('explains a project from a newer version', async () => {
    const services = createTestServices();
    services.records.setRecord('project/newer', '{"schemaVersion":99}');
    await renderApp(services);

    await pressButton(/Can’t be opened/);

    expect(screen.getByText(/saved by a newer Meltframe/)).toBeOnTheScreen();
});

it.each(['/unknown', '/project/unknown', '/project/unknown/clip/unknown'])(
    'leads from %s back to Projects',
    async (initialUrl) => {
        await renderApp(createTestServices(), { initialUrl });

        await pressButton('Go to projects');

        expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    },
);

it('leads from a screen that throws back to Projects', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { services } = await renderProjects({ name: 'Tide' });
    services.engine.getCacheBytes = () => {
        throw new Error('getCacheBytes failed');
    };

    await pressButton('Settings');
    await pressButton('Go to projects');

    consoleError.mockRestore();
    expect(listTileNames()).toEqual(['Tide']);
});
