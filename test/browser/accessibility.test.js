import assert from "node:assert/strict";
import { test } from "node:test";
import axe from "axe-core";
import { seedDemo } from "../../server/demo/seed.js";
import { DESK } from "../support/browser.js";
import { setStage } from "../support/stage.js";

const { browser } = await setStage({ prepare: seedDemo });

async function seriousViolations({ page }) {
  await page
    .getByRole("progressbar", { name: /^(Loading|Carregando)$/ })
    .first()
    .waitFor({ state: "hidden" });
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .map(({ id, nodes }) => `${page.url()} ${id}: ${nodes[0].html}`);
}

test("axe finds nothing serious on Welcome or any screen of an admin's menu", async () => {
  const admin = await browser.visit("/", { viewport: DESK, serviceWorkers: "block" });
  await admin.control("Admin").waitFor();
  const found = await seriousViolations(admin);
  await admin.tap("Admin");
  await admin.synced();
  await admin.page.locator("[inert] [tabindex]").first().waitFor({ state: "attached" });
  const links = await admin.page.getByRole("navigation").getByRole("link").all();
  assert.ok(links.length > 10);
  for (const link of links) {
    await link.click();
    found.push(...(await seriousViolations(admin)));
  }
  assert.deepEqual(found, []);
  await admin.leave();
});

test("a ticket can be reached and accepted with the keyboard alone", async () => {
  const carla = await browser.visit("/", { viewport: DESK, serviceWorkers: "block" });
  async function activate(control) {
    await control.waitFor();
    for (
      let presses = 0;
      !(await control.evaluate((node) => node === document.activeElement));
      presses++
    ) {
      assert.ok(presses < 120, "Tab never reaches the control");
      await carla.page.keyboard.press("Tab");
    }
    await carla.page.keyboard.press("Enter");
  }
  await activate(carla.control("Coordinator"));
  await carla.synced();
  await activate(carla.control("Tickets", "link"));
  await activate(
    carla.page.getByRole("button", { name: / ago/ }).filter({ visible: true }).first(),
  );
  await activate(carla.control("Accept"));
  await carla.sees(/OS-[0-9A-F]{8}/);
  await carla.leave();
});
