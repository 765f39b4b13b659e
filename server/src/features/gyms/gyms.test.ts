import { API, type Gym } from "@sidejudge/core";
import { expect, test } from "vitest";

import { serverForFile } from "../../../../test/server/suite";

const server = await serverForFile();

test("a gym is one gym whatever its case, accents and spaces, but not in another town", async () => {
  const newcomer = await server.newcomer();
  const add = (name: string, town: string) =>
    newcomer.call(API.createGym, { body: { name, town, country: "DE" } });

  const gym = await add("Kraftwerk Süd", "München");

  expect(await add(" kraftwerk  SUD", "munchen")).toEqual(gym);
  expect((await add("Kraftwerk Süd", "Kiel")).id).not.toBe(gym.id);
  expect(await newcomer.call(API.getGym, { params: { id: gym.id } })).toEqual(gym);
  expect((await newcomer.call(API.updateMe, { body: { gymId: gym.id } })).gym).toEqual(gym);
});

test("a country's gyms are listed or searched in pages that skip and repeat nothing", async () => {
  const added: Gym[] = [];
  for (let number = 10; number < 35; number++) {
    const body = { name: "Barbell Club", town: `Town ${number}`, country: "NO" };
    added.push(await (await server.newcomer()).call(API.createGym, { body }));
  }
  const newcomer = await server.newcomer();

  for (const query of [{ country: "no" }, { q: "barbell" }]) {
    const first = await newcomer.call(API.listGyms, { query });
    const second = await newcomer.call(API.listGyms, {
      query: { ...query, cursor: first.nextCursor! },
    });
    const listed = [...first.items, ...second.items].sort((a, b) => a.town.localeCompare(b.town));
    expect(listed).toEqual(added);
    expect(second.nextCursor).toBeNull();
  }
});
