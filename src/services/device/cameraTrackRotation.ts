import { File, type FileHandle, FileMode } from 'expo-file-system';

import type { DeviceRotationDeg } from '@/domain/cameraGeometry';

import { toFileUri } from './fileUri';

/** A silent take has one track. */
const TRACK_HEADER_PATH = ['moov', 'trak', 'tkhd'];
const MATRIX_ROW_BYTES = 12;
const MATRIX_BYTES = 3 * MATRIX_ROW_BYTES;
/** Every version of tkhd ends with the matrix, width and height (ISO/IEC 14496-12, 8.3.2). */
const MATRIX_OFFSET_FROM_END = MATRIX_BYTES + 8;

interface ByteRange {
    start: number;
    end: number;
}

function readDataView(handle: FileHandle, offset: number, byteCount: number): DataView {
    handle.offset = offset;
    return new DataView(handle.readBytes(byteCount).slice().buffer);
}

/** Returns the payload of the first box of `type` in `parent` (ISO/IEC 14496-12, 4.2). */
function findBox(handle: FileHandle, parent: ByteRange, type: string): ByteRange {
    let offset = parent.start;
    while (offset < parent.end) {
        const header = readDataView(handle, offset, Math.min(16, parent.end - offset));
        const hasLargeSize = header.getUint32(0) === 1;
        const size = hasLargeSize ? Number(header.getBigUint64(8)) : header.getUint32(0);
        const end = size === 0 ? parent.end : offset + size;
        if (String.fromCharCode(...new Uint8Array(header.buffer, 4, 4)) === type) {
            return { start: offset + (hasLargeSize ? 16 : 8), end };
        }
        offset = end;
    }
    throw new Error(`no ${type} box between offsets ${parent.start} and ${parent.end}`);
}

/** Rotates an MP4's displayed picture anticlockwise by overwriting its track matrix in place. */
export function rotateVideoTrack(path: string, rotationDeg: DeviceRotationDeg): void {
    const cosine = Math.round(Math.cos((rotationDeg * Math.PI) / 180));
    const sine = Math.round(Math.sin((rotationDeg * Math.PI) / 180));
    const file = new File(toFileUri(path));
    const handle = file.open(FileMode.ReadWrite);
    try {
        let box = { start: 0, end: file.size };
        for (const type of TRACK_HEADER_PATH) box = findBox(handle, box, type);
        const matrixOffset = box.end - MATRIX_OFFSET_FROM_END;
        const matrix = readDataView(handle, matrixOffset, MATRIX_BYTES);
        for (let rowOffset = 0; rowOffset < MATRIX_BYTES; rowOffset += MATRIX_ROW_BYTES) {
            const x = matrix.getInt32(rowOffset);
            const y = matrix.getInt32(rowOffset + 4);
            matrix.setInt32(rowOffset, x * cosine + y * sine);
            matrix.setInt32(rowOffset + 4, y * cosine - x * sine);
        }
        handle.offset = matrixOffset;
        handle.writeBytes(new Uint8Array(matrix.buffer));
    } finally {
        handle.close();
    }
}
