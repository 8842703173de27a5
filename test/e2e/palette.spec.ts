import { createBuilding } from '../support/factories';
import { DESKTOP, expect, expectNoAxeViolations, test } from './support/fixtures';

test('the palette opens screens, resources and people by keyboard', async ({
  server,
  openAppAs,
}) => {
  const { addEmployee, addRoom } = await createBuilding(server);
  await addRoom('Birch');
  await addRoom('Birch Annex');
  const page = await openAppAs(await addEmployee(), '', DESKTOP);
  const searchButton = page.getByRole('navigation').getByRole('button', { name: 'Search' });
  const palette = page.getByRole('dialog', { name: 'Search' });
  const field = palette.getByRole('combobox');
  const activeOption = palette.getByRole('option', { selected: true });

  async function searchFor(text: string) {
    await expect(palette).toBeHidden();
    await page.keyboard.press('ControlOrMeta+k');
    await expect(field).toBeFocused();
    await page.keyboard.type(text);
  }

  await test.step("an employee is not offered the managers' screens", async () => {
    await searchButton.click();
    await expect(activeOption).toContainText('Home');
    await expectNoAxeViolations(page);
    await field.fill('import');
    await expect(palette.getByText('0 results')).toBeVisible();
  });

  await test.step('Escape returns the focus', async () => {
    await page.keyboard.press('Escape');
    await expect(searchButton).toBeFocused();
  });

  await test.step('a resource opens Book on that resource', async () => {
    await searchFor('birch');
    await expect(palette.getByRole('option')).toHaveCount(2);
    await page.keyboard.press('ArrowDown');
    await expect(activeOption).toContainText('Birch Annex');
    const activeId = await activeOption.getAttribute('id');
    await expect(field).toHaveAttribute('aria-activedescendant', activeId!);
    await page.keyboard.press('Enter');
    await expect(page.getByText('Showing only Birch Annex')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Birch, / })).toBeHidden();
  });

  await test.step('a person opens their conversation', async () => {
    await searchFor('okafor');
    await expect(activeOption).toContainText('Tomas Okafor');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('button', { name: 'Block Tomas Okafor' })).toBeVisible();
  });

  await test.step('a screen opens without the earlier resource', async () => {
    await searchFor('book');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('button', { name: /^Birch, / })).toBeVisible();
  });
});
