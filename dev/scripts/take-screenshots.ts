import { chromium, type Browser, type Page, type ViewportSize } from '@playwright/test';
import sharp from 'sharp';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/logins';
import { findChromium } from '../server/chromium';
import { loadEnvFile, resolveProjectPath } from '../server/environment';
import { getDevPorts } from '../server/ports';

interface Screenshot {
  name: string;
  email: string;
  viewport: ViewportSize;
  /** Relative to /app/. */
  path: string;
}

const EMPLOYEE_PHONE = { email: TEST_LOGINS.mira.email, viewport: { width: 390, height: 844 } };
const MANAGER_DESKTOP = { email: TEST_LOGINS.tomas.email, viewport: { width: 1280, height: 844 } };

const SCREENSHOTS: Screenshot[] = [
  { ...EMPLOYEE_PHONE, name: 'home', path: '' },
  { ...EMPLOYEE_PHONE, name: 'book', path: 'book' },
  { ...MANAGER_DESKTOP, name: 'board', path: 'admin/bookings' },
];

/** Covers the render and the image transitions that follow the last response. */
const RENDER_DELAY_MS = 2000;

async function signIn(page: Page, email: string): Promise<void> {
  await page.goto('sign-in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Alder House' }).click();
  await page.getByRole('heading', { name: 'Latest news' }).waitFor();
}

async function takeScreenshot(
  browser: Browser,
  { name, email, viewport, path }: Screenshot,
): Promise<void> {
  const page = await browser.newPage({
    baseURL: `http://localhost:${getDevPorts().app}/app/`,
    viewport,
    locale: 'en-GB',
    permissions: ['notifications'],
  });
  await signIn(page, email);
  await page.goto(path, { waitUntil: 'networkidle' });
  await page.getByRole('heading', { level: 1 }).waitFor();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(RENDER_DELAY_MS);
  const outputPath = resolveProjectPath(`docs/screenshots/${name}.png`);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(outputPath);
  await page.close();
  console.log(`Wrote ${outputPath}`);
}

loadEnvFile();
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  for (const screenshot of SCREENSHOTS) await takeScreenshot(browser, screenshot);
} finally {
  await browser.close();
}
