import { toAbsolutePath } from '@/storage/paths';

import { useServices } from './useApp';

/** Returns the URI of a path from a record. */
export function useMediaUri(relativePath: string): string {
    const { files } = useServices();
    return files.getUri(toAbsolutePath(files, relativePath));
}
