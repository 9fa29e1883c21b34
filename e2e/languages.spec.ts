import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { LANGUAGE_CODES } from "../src/constants/languages";
import { openTab, pressButton } from "./support/actions";
import { disconnectNetwork, reconnectNetwork } from "./support/device";
import { API_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { findLayoutProblems } from "./support/layoutAudit";
import { chooseRadio, getLeadCard } from "./support/leadForm";
import { getSeededUser } from "./support/programme";
import { createTranslator } from "./support/translations";

const ROLES = ["expert", "dealer", "team_leader", "admin"];
const SMALL_PHONE = { width: 320, height: 640 };

async function switchLanguage(page: Page, englishName: string) {
  const profile = { name: "Profile", exact: true };
  await page.getByRole("tab", profile).or(page.getByRole("button", profile)).click();
  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("radio", { name: englishName }).click();
}

async function visitEachTab(page: Page, t: TFunction, checkTab = async () => {}) {
  await page.getByRole("tablist").waitFor();
  for (const tab of await page.getByRole("tab").all()) {
    await tab.click();
    await expect(tab).toHaveAttribute("aria-selected", "true");
    await expect(page.getByRole("progressbar", { name: t("common.loading") })).toHaveCount(0);
    await checkTab();
  }
}

/** Collects the names and notes in API responses, which are data rather than labels. */
function recordDataValues(page: Page) {
  const values = new Set(["TyreSetu"]);
  page.on("response", async (response) => {
    if (!response.url().startsWith(API_URL)) return;
    JSON.stringify(await response.json().catch(() => null), (_key, value) => {
      if (typeof value === "string" && /[A-Z]/.test(value)) values.add(value);
      return value;
    });
  });
  return values;
}

async function findEnglishWords(page: Page, dataValues: Set<string>) {
  const text = await page.evaluate(() => {
    const labels = [...document.querySelectorAll("#root [aria-label]")].map(
      ({ ariaLabel }) => ariaLabel,
    );
    return [document.getElementById("root").innerText, ...labels].join("\n");
  });
  const longestFirst = [...dataValues].sort((first, second) => second.length - first.length);
  const labelText = longestFirst.reduce((rest, value) => rest.replaceAll(value, ""), text);
  return labelText.match(/[A-Z]?[a-z]+/g) ?? [];
}

for (const role of ROLES) {
  test(`acceptance check 12: Tamil replaces every label of the role ${role}`, async ({
    openApp,
  }) => {
    const page = await openApp(await getSeededUser(role));
    const dataValues = recordDataValues(page);
    await page.reload();
    // Mounting each tab first shows that screens already rendered change too.
    await visitEachTab(page, createTranslator("en"));

    const t = createTranslator("ta");
    await switchLanguage(page, "Tamil");
    await page.getByRole("heading", { name: t("tabs.profile") }).waitFor();
    if (role === "admin") await pressButton(page, t("common.back"));

    await visitEachTab(page, t, async () =>
      expect(await findEnglishWords(page, dataValues)).toEqual([]),
    );
  });
}

test("Urdu mirrors the layout without a restart", async ({ openApp, programme }) => {
  const page = await openApp(programme.expert);
  await switchLanguage(page, "Urdu");
  const homeTab = page.getByRole("tab", { name: createTranslator("ur")("tabs.home") });
  expect((await homeTab.boundingBox()).x).toBeGreaterThan(page.viewportSize().width / 2);
});

test("a language chosen offline reaches the server later", async ({ openApp, programme }) => {
  const page = await openApp(programme.expert);
  await disconnectNetwork(page);
  await switchLanguage(page, "Marathi");
  await reconnectNetwork(page);
  await expect.poll(() => programme.expert.api.get("/me")).toMatchObject({ languageCode: "mr" });
});

for (const languageCode of LANGUAGE_CODES) {
  test.describe(`${languageCode} at 320 px`, () => {
    const t = createTranslator(languageCode);
    const options = { languageCode, viewport: SMALL_PHONE };

    for (const role of ROLES) {
      test(`the tabs of the role ${role} fit`, async ({ openApp }) => {
        const page = await openApp(await getSeededUser(role), options);
        await visitEachTab(page, t, async () =>
          expect.soft(await findLayoutProblems(page)).toEqual([]),
        );
      });
    }

    test("New lead fits with its errors", async ({ openApp }) => {
      const page = await openApp(await getSeededUser("expert"), options);
      await pressButton(page, t("tabs.newLead"));
      await pressButton(page, t("leadForm.save"));
      await page.getByRole("alert").first().waitFor();
      for (const vehicleType of ["car", "truck"]) {
        await chooseRadio(page, t(`vehicleTypes.${vehicleType}`));
        await chooseRadio(page, t("tyreConditions.replace_now"));
        expect.soft(await findLayoutProblems(page)).toEqual([]);
      }
    });

    test("Record sale fits with its errors", async ({ openApp }) => {
      const dealer = await getSeededUser("dealer");
      const [lead] = (await dealer.api.get("/leads?status=allotted")).items;
      const page = await openApp(dealer, options);
      await openTab(page, t("tabs.allottedLeads"));
      await page.getByRole("searchbox").fill(lead.regNumber);
      await getLeadCard(page, lead.customerName).click();
      await pressButton(page, t("saleForm.title"));
      await pressButton(page, t("saleForm.submitWithPoints", { count: 50 }));
      await page.getByRole("alert").first().waitFor();
      expect(await findLayoutProblems(page)).toEqual([]);
    });
  });
}
