declare module '*.mp4' {
    const assetModule: number;
    export default assetModule;
}

declare module '*.jpg' {
    const assetModule: number;
    export default assetModule;
}
