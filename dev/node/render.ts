import { mkdirSync, mkdtempSync } from 'node:fs';
import { constants } from 'node:os';
import { dirname, join } from 'node:path';

import { createMoshEngine, type RenderEvent, toMoshError } from '@mosh-engine';

import { ffmpegTranscoder } from './ffmpegTranscoder';
import { createNodeFileSystem } from './nodeFileSystem';
import { passthroughTranscoder } from './passthroughTranscoder';
import { parseRenderCommand, type RenderCommand } from './renderCommand';

/** By convention, a process that a signal ends exits with this plus the signal's number. */
const SIGNAL_EXIT_CODE_BASE = 128;

function printEvent(event: RenderEvent): void {
    console.log(JSON.stringify(event));
    if (event.type === 'error') process.exitCode = 1;
}

function createTerminationSignal(): AbortSignal {
    const controller = new AbortController();
    for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
        process.on(signalName, () => {
            process.exitCode = SIGNAL_EXIT_CODE_BASE + constants.signals[signalName];
            controller.abort();
        });
    }
    return controller.signal;
}

async function runRender(command: RenderCommand, signal: AbortSignal): Promise<void> {
    const { request, outputPath, isPassthrough } = command;
    mkdirSync(dirname(outputPath), { recursive: true });
    // On the output's volume, so that the finished file appears by a rename.
    const stagingDirectory = mkdtempSync(join(dirname(outputPath), '.meltframe-'));
    const files = createNodeFileSystem(stagingDirectory);
    try {
        const engine = createMoshEngine({
            files,
            transcoder: isPassthrough ? passthroughTranscoder : ffmpegTranscoder,
            // The engine owns its directory, and the two transcoders must not share segments.
            cacheDirectory: join(
                command.cacheDirectory ?? stagingDirectory,
                isPassthrough ? 'meltframe-passthrough' : 'meltframe-ffmpeg',
            ),
            exportDirectory: join(stagingDirectory, 'exports'),
        });
        // The caller keeps the file, and a preview has the same pixels as an export.
        for await (const event of engine.render({ ...request, previewOnly: false }, { signal })) {
            if (event.type === 'done') await files.moveFile(event.path, outputPath);
            printEvent(event.type === 'done' ? { ...event, path: outputPath } : event);
        }
    } finally {
        files.deleteDirectory(stagingDirectory);
    }
}

async function main(): Promise<void> {
    // npm runs a script in the package's directory, and passes the caller's in INIT_CWD.
    const command = parseRenderCommand(process.argv.slice(2), process.env.INIT_CWD ?? '.');
    await runRender(command, createTerminationSignal());
}

main().catch((error: unknown) => {
    const { code, message } = toMoshError(error, 'WRITE_FAILED');
    printEvent({ type: 'error', code, message });
});
