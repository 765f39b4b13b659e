// A phone's system does for a keyboard what the web's twin of this file has to.

export function pressOnSpace(_press: () => void): object {
  return {};
}

export function useFocusReturn(): void {}
