/** On a phone, Skia is a part of the app. */
export async function loadChartEngine(): Promise<void> {}
