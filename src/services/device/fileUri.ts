/**
 * Also escapes the punctuation that encodeURIComponent keeps. Android's MimeTypeMap finds no
 * extension in a name that contains it, and the gallery then rejects the file.
 */
function escapeFileName(fileName: string): string {
    return encodeURIComponent(fileName).replace(
        /[!'*~]/g,
        (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
    );
}

export function toFileUri(path: string): string {
    return `file://${path.split('/').map(escapeFileName).join('/')}`;
}

/** Accepts file:/// and Java's file:/, and removes the trailing "/" of a directory. */
export function toFilePath(uri: string): string {
    return decodeURIComponent(uri.replace(/^file:\/+/, '/').replace(/\/$/, ''));
}
