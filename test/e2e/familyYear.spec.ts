import { expect, test } from '../support/chromium/fixtures';
import { LONG_WAIT } from '../support/chromium/PreviewPage';
import {
  addAccountWithHolding,
  expectFigures,
  fillFields,
  unlockBackup,
  updateValues,
  withHolding,
} from './previewActions';

const PASSPHRASE = 'purple garden ladder';

const SPREADSHEET = {
  name: 'Family money.csv',
  content: [
    'Our money,,,,,',
    '',
    'Month,Checking,Work pension,House,Mortgage,Total',
    'Oct 2026,"$4,000","$48,000","$300,000","-$202,000","$150,000"',
    'Nov 2026,"$4,500","$49,000",,"-$201,000","$152,500"',
    'Dec 2026,"$5,000","$50,000",,"-$200,000","$155,000"',
  ].join('\n'),
};

// Net worth: fund + checking + pension + deposit + house − mortgage.
// Gain: fund + pension + deposit + house. Gain %: gain ÷ contributions.
const YEAR_END_FIGURES = {
  netWorth: '$203,200.00', // 11,700 + 15,500 + 56,000 + 0 + 310,000 − 190,000
  gain: '+$28,800.00', // 3,100 + 15,400 + 300 + 10,000
  gainPercent: '+7.9%', // ÷ 362,800
};

async function setUpHousehold(preview) {
  await preview.open({ isFirstRun: true, today: '2027-01-11' });
  await preview.press('Start');
  await preview.press(/^Import a spreadsheet/);
  await preview.chooseFile('Choose a CSV file', SPREADSHEET);
  await preview.press(/^Work pension, /);
  await preview.fill('Paid in so far', '40000');
  await preview.press('Done');
  await preview.press('Import');
  await addAccountWithHolding(
    preview,
    { name: 'Brokerage', type: 'Broker' },
    { Name: 'World fund', Units: '100', Price: '100' },
  );
  await addAccountWithHolding(
    preview,
    { name: 'Term deposit', type: 'Deposit' },
    { Name: '9 months', Value: '10000' },
  );

  await expectFigures(preview, {
    netWorth: '$175,000.00', // 10,000 + 5,000 + 50,000 + 10,000 + 300,000 − 200,000
    gain: '+$10,000.00', // pension 50,000 − 40,000
    gainPercent: '+2.8%', // ÷ (10,000 + 40,000 + 10,000 + 300,000)
  });
}

async function updateWithContribution(preview) {
  await preview.setToday('2027-02-28');
  await preview.press('Update values');
  await preview.press(/^Work pension, /);
  await fillFields(preview, {
    'World fund, new price': '104',
    'Checking, new value': '5600',
    'Work pension, new value': '51000',
    'Amount paid in': '600',
    'Mortgage, new amount owed': '199000',
  });
  await preview.press('Save 4 values');

  await expectFigures(preview, {
    netWorth: '$178,000.00', // 10,400 + 5,600 + 51,000 + 10,000 + 300,000 − 199,000
    gain: '+$10,800.00', // (10,400 − 10,000) + (51,000 − 40,600)
    gainPercent: '+3.0%', // ÷ 360,600
  });
}

async function buyUnits(preview) {
  await preview.setToday('2027-03-15');
  await withHolding(preview, 'Brokerage', 'World fund', async () => {
    await preview.press('Update value');
    await fillFields(preview, { Price: '110', Units: '120' });
    await preview.press('Save');
  });

  await expectFigures(preview, {
    netWorth: '$180,800.00', // 178,000 + (120 × 110 − 10,400)
    gain: '+$11,400.00', // (13,200 − 10,000 − 20 × 110) + 10,400
    gainPercent: '+3.1%', // ÷ 362,800
  });
}

async function correctTypo(preview) {
  await preview.setToday('2027-04-30');
  await updateValues(preview, {
    'World fund, new price': '112',
    'Checking, new value': '4000',
    'Work pension, new value': '5200',
    'Mortgage, new amount owed': '198000',
  });
  await expect(preview.getControl(/^Work pension, .*\$5,200/)).toBeVisible();
  await preview.setToday('2027-05-02');
  await withHolding(preview, 'Work pension', 'Work pension', async () => {
    await preview.press(/^Apr 30, 2027, /);
    await preview.fill('Value', '52000');
    await preview.press('Save');
  });

  await expectFigures(preview, {
    netWorth: '$181,440.00', // 13,440 + 4,000 + 52,000 + 10,000 + 300,000 − 198,000
    gain: '+$12,640.00', // (13,440 − 12,200) + (52,000 − 40,600)
    gainPercent: '+3.5%', // ÷ 362,800
  });
}

async function sellUnits(preview) {
  await preview.setToday('2027-06-15');
  await withHolding(preview, 'Brokerage', 'World fund', async () => {
    await preview.press('Add contribution/withdrawal');
    await preview.press('Taken out');
    await fillFields(preview, {
      'Units sold': '30',
      Price: '120',
      Amount: '3600',
    });
    await preview.press('Save');
  });

  await expectFigures(preview, {
    netWorth: '$178,800.00', // 181,440 + (90 × 120 − 13,440)
    gain: '+$13,600.00', // (10,800 − 12,200 + 3,600) + 11,400
    gainPercent: '+3.7%', // ÷ 362,800
  });
}

async function addPeople(preview) {
  await preview.setToday('2027-07-01');
  await preview.press('People');
  await preview.press('Add yourself');
  await preview.fill('Name', 'Maya');
  await preview.press('Save');
  await preview.press('Add person');
  await preview.fill('Name', 'Daniel');
  await preview.press('Save');
  await expect(preview.getText('Who owns what?')).toBeVisible();
  await preview.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Assign owners' })
    .click();
  await preview.press('World fund: Maya');
  await preview.press('Work pension: Daniel');
  await preview.press('Save 2 changes');

  await expect(preview.getControl(/^Maya, /)).toContainText('$10,800.00');
  await expect(preview.getControl(/^Daniel, /)).toContainText('$52,000.00');
  // 4,000 + 10,000 + 300,000 − 198,000
  await expect(preview.getControl(/^Joint, /)).toContainText('$116,000.00');
  await preview.press('Back');
}

async function addViewWithGoal(preview) {
  await preview.press('Views');
  await preview.press('Add view');
  await fillFields(preview, { Name: 'New car', Target: '20000' });
  await preview.press('Maya');
  await preview.pickDate('Target date', '2028-07-01');
  await preview.press('Save');
  await preview.press('Back');
  await preview.press('New car');

  await expect(preview.getText('54%')).toBeVisible(); // 10,800 ÷ 20,000
  // (20,000 − 10,800) ÷ 12, rounded up
  await expect(preview.getText(/^\$766\.67 a month/)).toBeVisible();
  await preview.press('Everything');
}

async function turnOnBackup(preview) {
  await preview.press('Set up backup');
  await preview.press(/^Google Drive/);
  await preview.fill('Passphrase', PASSPHRASE);
  await preview.fill('Repeat passphrase', PASSPHRASE);
  await preview.press('Turn on backup');

  await expect(preview.getText(/^Today, /)).toBeVisible(LONG_WAIT);
  await preview.press('Back');
}

async function closeMaturedDeposit(preview) {
  await preview.setToday('2027-10-11');
  await withHolding(preview, 'Term deposit', '9 months', async () => {
    await preview.press('Close holding');
    await preview.fill('Proceeds', '10300');
    await preview.page
      .getByRole('dialog')
      .getByRole('button', { name: 'Close holding' })
      .click();
  });
  await updateValues(preview, { 'Checking, new value': '14300' });

  await expectFigures(preview, {
    netWorth: '$179,100.00', // 178,800 − 10,000 + 10,300
    gain: '+$13,900.00', // 13,600 + (10,300 − 10,000)
    gainPercent: '+3.8%', // ÷ 362,800
  });
}

async function updateAtYearEnd(preview) {
  await preview.setToday('2028-01-11');
  await updateValues(preview, {
    'World fund, new price': '130',
    'Checking, new value': '15500',
    'Work pension, new value': '56000',
    'House, new value': '310000',
    'Mortgage, new amount owed': '190000',
  });

  await expectFigures(preview, YEAR_END_FIGURES);
  await preview.press(/^Yearly return, /);
  // The gain of 28,800, less the 8,000 that the pension held before October.
  await expect(preview.page.getByLabel(/^Growth, \+\$20,800/)).toBeVisible();
  await preview.press('Back');
}

async function restoreOnNewPhone(preview) {
  await preview.press('Settings');
  await preview.press(/^Backup/);
  await preview.press('Back up now');
  await expect(preview.getText('Backed up to Google Drive')).toBeVisible();

  await preview.open({ isFirstRun: true, today: '2028-01-12' });
  await preview.press('Restore a backup');
  await preview.press(/^Restore from Google Drive/);
  await preview.press(/Jan 11, /);
  await unlockBackup(preview, 'purple garden');
  await expect(preview.getText('Passphrase incorrect')).toBeVisible(LONG_WAIT);
  await unlockBackup(preview, PASSPHRASE);
  await preview.press('Restore this backup');
  await preview.press('Not now');

  await expectFigures(preview, YEAR_END_FIGURES);
  await preview.press('New car');
  await expect(preview.getText('58%')).toBeVisible(); // 11,700 ÷ 20,000
}

test('the figures stay correct through a family’s year', async ({
  preview,
}) => {
  test.slow();
  for (const runStep of [
    setUpHousehold,
    updateWithContribution,
    buyUnits,
    correctTypo,
    sellUnits,
    addPeople,
    addViewWithGoal,
    turnOnBackup,
    closeMaturedDeposit,
    updateAtYearEnd,
    restoreOnNewPhone,
  ]) {
    await test.step(runStep.name, () => runStep(preview));
  }
});
