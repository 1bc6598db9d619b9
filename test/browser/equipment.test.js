import assert from "node:assert/strict";
import { test } from "node:test";
import { createHospital } from "../../server/test/support/hospital.js";
import { setStage } from "../support/stage.js";

const { server, browser } = await setStage();

test("acceptance 2: a second item with the same tag is refused", async () => {
  const { coordinator } = await createHospital(server);
  const carla = await browser.signedIn(coordinator);
  async function register(serial) {
    await carla.tap("Register equipment");
    await carla.fill("Tag", "BM-001");
    await carla.fill("Serial", serial);
    await carla.choose("Site", "Central");
    await carla.tap("Save");
  }

  await carla.tap("Equipment", "tab");
  await carla.sees("No equipment yet – register or scan");
  await register("A1");
  await carla.sees("A1");
  await carla.tap("Back");
  await register("A2");
  await carla.sees("Tag already in use");
  await carla.synced();
  assert.deepEqual(
    (await coordinator.all("Equipment")).map(({ serial }) => serial),
    ["A1"],
  );
});
