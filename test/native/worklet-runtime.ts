import { scheduleOnRN } from "react-native-worklets";

type Callable = (...args: unknown[]) => unknown;
type Worklet = Callable & { __initData?: { code: string }; __closure?: object };
type Remote = Callable & { original: Callable };

function copyFunction(original: Worklet): Callable {
  if (original === scheduleOnRN) return (remote, ...args) => (remote as Remote).original(...args);
  if (original.__initData) {
    const rebuilt: Callable = new Function(`return (${original.__initData.code}\n)`)();
    return rebuilt.bind({ __closure: copyToRuntime(original.__closure) });
  }
  function refuse(): never {
    throw new Error(`${original.name} is no worklet, so another thread cannot call it.`);
  }
  return Object.assign(refuse, { original });
}

/** What a worklet runtime receives: worklets rebuilt from their text, and copies of plain data. */
export function copyToRuntime<T>(value: T): T {
  if (typeof value === "function") return copyFunction(value as Worklet) as T;
  if (Array.isArray(value)) return value.map(copyToRuntime) as T;
  // Anything that is not a plain object stands for a native one, which threads share.
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, part]) => [key, copyToRuntime(part)]),
  ) as T;
}
