import { z } from 'zod';

const scenarioSchema = z.enum([
    'camera-denied',
    'camera-asking',
    'camera-unavailable',
    'recording-fails',
    'sideways',
    'photos-denied',
    'save-denied',
    'low-storage',
    'slow-files',
    'fake-engine',
    'slow-engine',
    'preview-fails',
    'export-fails',
    'notch',
]);

export type Scenario = z.infer<typeof scenarioSchema>;
export type Scenarios = ReadonlySet<Scenario>;

/** Parses a query string such as "?scenario=low-storage,notch". An unknown name throws. */
export function parseScenarios(query: string): Scenarios {
    const names = new URLSearchParams(query).getAll('scenario').flatMap((list) => list.split(','));
    return new Set(z.array(scenarioSchema).parse(names));
}
