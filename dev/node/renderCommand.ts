import fs from 'node:fs';
import { dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import {
    DEFAULT_TRANSITION,
    MoshError,
    parseRenderRequest,
    type RenderRequest,
} from '@mosh-engine';
import { z } from 'zod';

const USAGE =
    'usage: npm run render -- REQUEST.json OUTPUT.mp4 [--cache-directory DIR] [--passthrough]';

const OPTIONS = {
    'cache-directory': { type: 'string' },
    passthrough: { type: 'boolean' },
} as const;

/** Every path is absolute. */
export interface RenderCommand {
    request: RenderRequest;
    outputPath: string;
    cacheDirectory: string | undefined;
    isPassthrough: boolean;
}

const partialTransitionsSchema = z.looseObject({ transitions: z.array(z.looseObject({})) });

/** Turns an exception of `parseInput` into INVALID_REQUEST, with `hint` appended to its message. */
function runParser<T>(parseInput: () => T, hint: string): T {
    try {
        return parseInput();
    } catch (cause) {
        throw new MoshError('INVALID_REQUEST', `${(cause as Error).message}; ${hint}`, { cause });
    }
}

/** Returns a value of any other shape unchanged, for parseRenderRequest to reject. */
function addTransitionDefaults(json: unknown): unknown {
    const { data } = partialTransitionsSchema.safeParse(json);
    if (!data) return json;
    const transitions = data.transitions.map((fields) => ({ ...DEFAULT_TRANSITION, ...fields }));
    return { ...data, transitions };
}

/** Clip paths are relative to the request file. */
function readRequest(requestPath: string): RenderRequest {
    const json = runParser<unknown>(
        () => JSON.parse(fs.readFileSync(requestPath, 'utf8')),
        `expected a JSON file at ${requestPath}`,
    );
    const request = parseRenderRequest(addTransitionDefaults(json));
    const clips = request.clips.map((clip) => ({
        ...clip,
        path: resolve(dirname(requestPath), clip.path),
    }));
    return { ...request, clips };
}

/** Equal for all links to one file. */
function getFileId(path: string): string {
    const { dev, ino } = fs.statSync(path, { bigint: true });
    return `${dev}:${ino}`;
}

function checkOutputPath(outputPath: string, inputPaths: string[]): void {
    if (!fs.existsSync(outputPath)) return;
    if (!fs.statSync(outputPath).isFile()) {
        throw new MoshError('INVALID_REQUEST', `the output ${outputPath} is not a regular file`);
    }
    if (inputPaths.filter(fs.existsSync).map(getFileId).includes(getFileId(outputPath))) {
        throw new MoshError('INVALID_REQUEST', `the output ${outputPath} is also an input`);
    }
}

export function parseRenderCommand(args: string[], workingDirectory: string): RenderCommand {
    const { values, positionals } = runParser(
        () => parseArgs({ args, options: OPTIONS, allowPositionals: true }),
        USAGE,
    );
    const [requestPath, outputPath] = positionals.map((path) => resolve(workingDirectory, path));
    if (!requestPath || !outputPath || positionals.length > 2) {
        const message = `received ${positionals.length} paths, expected 2; ${USAGE}`;
        throw new MoshError('INVALID_REQUEST', message);
    }
    const request = readRequest(requestPath);
    checkOutputPath(outputPath, [requestPath, ...request.clips.map((clip) => clip.path)]);
    const cacheDirectory = values['cache-directory'];
    return {
        request,
        outputPath,
        cacheDirectory: cacheDirectory ? resolve(workingDirectory, cacheDirectory) : undefined,
        isPassthrough: values.passthrough ?? false,
    };
}
