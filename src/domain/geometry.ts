export interface Size {
    width: number;
    height: number;
}

export interface Rect extends Size {
    x: number;
    y: number;
}

export function getShortEdge(size: Size): number {
    return Math.min(size.width, size.height);
}

/** Returns the largest centred rectangle of `aspectRatio` (width / height) inside `size`. */
export function getCenterCrop(size: Size, aspectRatio: number): Rect {
    const width = Math.min(size.width, size.height * aspectRatio);
    const height = width / aspectRatio;
    return { x: (size.width - width) / 2, y: (size.height - height) / 2, width, height };
}
