import { test as baseTest, expect } from '@playwright/test';

function isRemote({ protocol, hostname }: URL) {
    return !['blob:', 'data:'].includes(protocol) && hostname !== 'localhost';
}

/**
 * Fails a test after a page error, a console error or a request to another host, which it blocks.
 * A test that expects one asserts on `pageProblems.splice(0)`.
 */
export const test = baseTest.extend<{ pageProblems: string[] }>({
    pageProblems: [
        async ({ context }, runTest) => {
            const problems: string[] = [];
            context.on('weberror', (event) => problems.push(`page error: ${event.error().stack}`));
            context.on('console', (message) => {
                if (message.type() === 'error') problems.push(`console error: ${message.text()}`);
            });
            await context.route(isRemote, (route) => {
                problems.push(`remote request: ${route.request().url()}`);
                return route.abort();
            });

            await runTest(problems);

            expect(problems).toEqual([]);
        },
        { auto: true },
    ],
});
