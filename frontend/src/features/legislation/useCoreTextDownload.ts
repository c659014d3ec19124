export function useCoreTextDownload(): void {}
