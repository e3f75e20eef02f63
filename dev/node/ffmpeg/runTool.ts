import { spawn } from 'node:child_process';

import { MoshError, type MoshErrorCode } from '@mosh-engine';

const MAX_LOG_LENGTH = 16_384;
const MESSAGE_LINE_COUNT = 3;

interface ToolOptions {
    /** The code of the error if the tool exits with a non-zero status. */
    failureCode: MoshErrorCode;
    signal?: AbortSignal;
    onOutput?: (text: string) => void;
}

interface ToolResult {
    output: string;
    /** The end of the standard error stream. */
    log: string;
}

/** Without the scheme, FFmpeg reads a colon as a protocol and a leading dash as an option. */
export function toFileUrl(path: string): string {
    return `file:${path}`;
}

/** Allows only video containers: FFmpeg would also open images, text files and playlists. */
export function getInputArguments(path: string): string[] {
    return ['-format_whitelist', 'mov,matroska,avi', '-i', toFileUrl(path)];
}

/** Turns `{ name: value }` into `-name value`. */
export function toArguments(options: Record<string, string | number>): string[] {
    return Object.entries(options).flatMap(([name, value]) => [`-${name}`, String(value)]);
}

/** Returns the last lines without their `[component @ address]` prefixes. */
function summarizeLog(log: string): string {
    const lines = log
        .replaceAll(/\[[^\]]+ @ \w+\] /g, '')
        .trim()
        .split('\n');
    return lines.slice(-MESSAGE_LINE_COUNT).join('; ');
}

/** Runs a tool from PATH. Settles only after the process has ended, so that it writes no more. */
export function runTool(
    tool: 'ffmpeg' | 'ffprobe',
    toolArguments: string[],
    { failureCode, signal, onOutput }: ToolOptions,
): Promise<ToolResult> {
    return new Promise((resolve, reject) => {
        const child = spawn(tool, toolArguments, {
            stdio: ['ignore', 'pipe', 'pipe'],
            signal,
            killSignal: 'SIGKILL',
        });
        let output = '';
        let log = '';
        let spawnError: Error | undefined;
        child.stdout.setEncoding('utf8').on('data', (text: string) => {
            output += text;
            onOutput?.(text);
        });
        child.stderr.setEncoding('utf8').on('data', (text: string) => {
            log = (log + text).slice(-MAX_LOG_LENGTH);
        });
        child.on('error', (error) => (spawnError = error));
        child.on('close', (status, signalName) => {
            if (signal?.aborted) {
                reject(new MoshError('CANCELLED', `${tool} was cancelled`));
            } else if (spawnError) {
                const message = `cannot run ${tool} from PATH: ${spawnError.message}`;
                reject(new MoshError('ENCODE_FAILED', message));
            } else if (status === 0) {
                resolve({ output, log });
            } else {
                const code = log.includes('No space left on device') ? 'NO_SPACE' : failureCode;
                const reason = summarizeLog(log);
                reject(
                    new MoshError(code, `${tool} ended with ${status ?? signalName}: ${reason}`),
                );
            }
        });
    });
}
