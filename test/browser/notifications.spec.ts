import { API } from "@sidejudge/core";

import { button } from "./controls";
import { expect, expectAccessible, openAs, test } from "./support";

test("all five types arrive live, count on the tab, and open their subject", async ({
  page,
  server,
}) => {
  const lifter = await server.athlete({ alerts: { reaction: false } });
  const fan = await server.athlete({ displayName: "Maximiliane Oberhauser-Lindner" });
  const moderator = await server.moderator();
  await openAs(page, lifter);
  const tab = page.getByRole("tab", { name: "Notifications" });
  await expect(tab).toHaveAccessibleName("Notifications");

  const { id } = await server.scoredLift(lifter);
  await fan.call(API.follow, { params: { id: lifter.id } });
  await fan.call(API.react, { params: { id, kind: "fire" } });
  await fan.call(API.addComment, { params: { id }, body: { body: "Moved fast. ".repeat(30) } });
  await moderator.call(API.moderate, {
    body: { targetType: "lift", targetId: id, action: "revoke" },
  });
  await expect(tab).toHaveAccessibleName("Notifications, 4 unread");
  await expectAccessible(page);

  await tab.click();
  await expect(tab).toHaveAccessibleName("Notifications");
  await expectAccessible(page);

  const subjects: [RegExp, string][] = [
    [/scored 82/, `lifts/${id}/result`],
    [/started following you/, `athletes/${fan.id}`],
    [/reacted 🔥/, `lifts/${id}`],
    [/commented on your 200 kg squat/, `lifts/${id}?section=comments`],
    [/revoked the badge/, `lifts/${id}`],
  ];
  for (const [name, address] of subjects) {
    await button(page, name).click();
    await expect(page).toHaveURL(`/app/${address}`);
    await button(page, "Back").click();
  }
});
