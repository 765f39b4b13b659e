/** Reports each AsyncStorage key that another tab writes or removes. */
export function watchOtherTabs(onChange: (storageKey: string) => void): () => void {
  function report({ key }: StorageEvent): void {
    if (key !== null) onChange(key);
  }
  window.addEventListener("storage", report);
  return () => window.removeEventListener("storage", report);
}
