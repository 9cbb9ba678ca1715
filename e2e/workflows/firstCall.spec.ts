import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createEmptyCompany } from '../../dev/testing/testShop';
import { chooseImportFile } from '../support/import';
import { waitForMail } from '../support/mail';
import { chooseOption, signInToOffice } from '../support/office';
import { pressButton, test } from '../support/phone';

const FLEET_CSV = `Unit,S/N,Make,Model,Description,Hours
U-104,Z4521-0887,Genie,Z-45,45 ft boom lift,1200
U-105,T66-2210,Bobcat,T66,Track loader,860`;

test('an empty company gets its first call onto a technician’s phone', async ({
  page,
  browser,
  openPhone,
}) => {
  const technician = { email: `${randomUUID()}@shop.example`, password: randomUUID() };
  const dialog = page.getByRole('dialog');
  await signInToOffice(page, await createEmptyCompany());

  await test.step('import the fleet', async () => {
    await page.getByRole('link', { name: 'Import machines' }).click();
    await chooseImportFile(page, FLEET_CSV);
    await page.getByRole('button', { name: 'Check rows' }).click();
    await page.getByRole('button', { name: 'Import 2 machines' }).click();
    await page.getByRole('main').getByRole('link', { name: 'Continue setup' }).click();
  });

  await test.step('invite a technician', async () => {
    await page.getByRole('link', { name: 'Add accounts' }).click();
    await page.getByRole('button', { name: 'New account' }).click();
    await dialog.getByLabel('Name').fill('Nina Novak');
    await dialog.getByLabel('Email').fill(technician.email);
    await dialog.getByRole('button', { name: 'Create account' }).click();
    await dialog.getByRole('button', { name: 'Done' }).click();
  });

  await test.step('set the password from the invitation', async () => {
    const { text } = await waitForMail(technician.email);
    const invitationPage = await browser.newPage();
    await invitationPage.goto(text!.match(/http\S+/)![0]);
    await invitationPage.getByLabel('New password', { exact: true }).fill(technician.password);
    await invitationPage.getByLabel('Repeat new password').fill(technician.password);
    await invitationPage.keyboard.press('Enter');
    await expect(invitationPage.getByText('Open the Wrenchline app')).toBeVisible();
    await invitationPage.close();
  });

  const phone = await openPhone(technician);
  await expect(phone.getByText('No work assigned')).toBeVisible();

  await test.step('dispatch a call', async () => {
    await page.getByRole('link', { name: 'Dispatch', exact: true }).click();
    await page.getByRole('button', { name: 'New call' }).click();
    await chooseOption(dialog.getByRole('combobox', { name: 'Machine' }), 'U-104');
    await dialog.getByLabel('Customer').fill('Ridgeway Builders');
    await dialog.getByLabel('Complaint').fill('Boom drifts down under load.');
    await chooseOption(dialog.getByLabel('Technician'), 'Nina Novak');
    await dialog.getByRole('button', { name: 'Save call' }).click();
  });

  await pressButton(phone, /^Call 1/);
  await expect(phone.getByText('Z4521-0887')).toBeVisible();
  await expect(phone.getByText('1,200 h')).toBeVisible();
});
