import { z } from 'zod';

import { MAX_PROJECT_NAME_LENGTH } from '@/constants/limits';

export const projectNameSchema = z
    .string()
    .trim()
    .min(1, 'Give your project a name.')
    .max(MAX_PROJECT_NAME_LENGTH, `Use ${MAX_PROJECT_NAME_LENGTH} characters or fewer.`);

function findUnusedName(usedNames: string[], formatName: (count: number) => string): string {
    const usedNameSet = new Set(usedNames);
    let count = 1;
    while (usedNameSet.has(formatName(count))) count += 1;
    return formatName(count);
}

/** Shortens `name`, never inside a surrogate pair, until `suffix` fits the length limit. */
function appendSuffix(name: string, suffix: string): string {
    const prefix = name.slice(0, MAX_PROJECT_NAME_LENGTH - suffix.length);
    return prefix.replace(/[\uD800-\uDBFF]$/, '').trimEnd() + suffix;
}

export function getUntitledName(usedNames: string[]): string {
    return findUnusedName(usedNames, (count) => `Untitled ${count}`);
}

/** Returns `name` + `suffix`, numbered from 2 if that is in use. */
export function getUniqueName(name: string, suffix: string, usedNames: string[]): string {
    return findUnusedName(usedNames, (count) =>
        appendSuffix(name, count === 1 ? suffix : `${suffix} ${count}`),
    );
}

/** Keeps only characters that every file system, URI parser and share target accepts. */
export function getExportFileName(projectName: string): string {
    const baseName = projectName.replace(/[^\p{L}\p{M}\p{N}_()-]+/gu, ' ').trim();
    return /[\p{L}\p{N}]/u.test(baseName) ? `${baseName}.mp4` : 'Meltframe.mp4';
}
