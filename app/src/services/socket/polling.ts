/** How often to ask for an awaited verdict. With the socket open, this only covers a lost message. */
export function verdictPollMs(socketOpen: boolean): number {
  return socketOpen ? 30_000 : 3000;
}
