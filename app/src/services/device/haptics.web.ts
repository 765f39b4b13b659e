// A browser can only buzz, and complains of a buzz that follows no tap. It stays still.

export function tickHaptic(): void {}

export function successHaptic(): void {}
