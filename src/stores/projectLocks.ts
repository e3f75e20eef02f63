import { memoize, Mutex } from 'es-toolkit';

export type RunLocked = <Result>(
    projectId: string,
    task: () => Result | Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs the file operations of each project one at a time, in order. */
export function createProjectLocks(): RunLocked {
    const getMutex = memoize<(projectId: string) => Mutex>(() => new Mutex());
    return async (projectId, task) => {
        const mutex = getMutex(projectId);
        await mutex.acquire();
        try {
            return await task();
        } finally {
            mutex.release();
        }
    };
}
