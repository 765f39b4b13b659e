/** A phone's system closes an app without asking it. */
export function useCloseWarning(_wanted: boolean): void {}
