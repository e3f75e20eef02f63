import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '../support/renderApp';
import { listStoredProjects } from '../support/storedProjects';
import { createTestServices } from '../support/testServices';

function launchApp(services = createTestServices()) {
    return renderApp(services, { skipsIntro: false });
}

it('acceptance check 1: "Try a demo" opens a copy of the demo, which Projects then lists', async () => {
    await launchApp();

    await pressButton('Try a demo');
    expect(screen.getAllByRole('button', { name: /^Clip \d,/ })).toHaveLength(4);

    await pressButton('Back');
    expect(screen.getAllByRole('button', { name: /^Sunset bloom, 4 clips/ })).toHaveLength(1);
});

it('acceptance check 2: "Skip" shows the empty state, and the next launch has no intro', async () => {
    const { services } = await launchApp();

    await pressButton('Skip');
    expect(screen.getByText('No projects yet')).toBeOnTheScreen();

    screen.unmount();
    await launchApp(services);
    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

it('shows a panel each for import, melt and export', async () => {
    await launchApp();

    expect(
        screen.getAllByRole('heading', { name: /^(Start with|Melt one|Export it)/ }),
    ).toHaveLength(3);
});

it('does not mount Projects before the intro', async () => {
    await launchApp();

    expect(screen.queryByText('Projects', { includeHiddenElements: true })).toBeNull();
});

it('creates one demo copy after a double tap', async () => {
    const { services } = await launchApp();
    const button = screen.getByRole('button', { name: 'Try a demo' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(listStoredProjects(services)).toHaveLength(1);
});

it('stays on the intro and names the cause if the demo does not fit', async () => {
    const { services } = await launchApp();
    services.files.setCapacity(100);

    await pressButton('Try a demo');

    expect(screen.getByText(/Not enough storage/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try a demo' })).toBeOnTheScreen();
});
