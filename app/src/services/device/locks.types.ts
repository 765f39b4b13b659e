/** Runs tasks that share a name one after another. */
export type Locks = {
  request<T>(name: string, task: () => Promise<T>): Promise<T>;
};
