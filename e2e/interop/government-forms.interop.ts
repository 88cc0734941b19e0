import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { readCorpusFile } from '@/dev/interop/corpus';
import { extractText, findQpdfProblems, getPdfsigVerdicts, PDFSIG_VALID } from '@/dev/interop/pdf-tools';
import { APPROVER } from '@/dev/testing/seed-library';
import { SECURITY_MANAGER, seedAppearance } from '@/dev/testing/seed-signing';
import { addTestCardIdentity } from '@/dev/testing/test-card';
import type { AppInstance } from '@/e2e/support/app-instance';
import { submitPin } from '@/e2e/support/card-steps';
import { expect, test } from '@/e2e/support/fixtures';
import { getButton } from '@/e2e/support/locators';
import { addSigner, closePhoneSheet, prepareSample } from '@/e2e/support/prepare-steps';
import { exportFormat } from '@/e2e/support/send-steps';
import {
  drawSignature,
  expectSigned,
  finishFields,
  openFieldList,
  tapToSign,
} from '@/e2e/support/sign-steps';

/** One signer's part of a form. Fields are named by the start of their label. */
interface FormSection {
  signatureLabel: string;
  isOnNextPage?: boolean;
  textsByLabel: Record<string, string>;
  checkboxLabels?: string[];
  choicesByLabel?: Record<string, string>;
}

interface GovernmentForm {
  fileName: string;
  /** Becomes the first signer's Date signed field. */
  dateLabel: string;
  sections: FormSection[];
}

/** The second and third signers, who sign in person. */
const GUESTS = [
  { ...SECURITY_MANAGER, cardProfileName: 'piv' },
  { ...APPROVER, cardProfileName: 'pivEc' },
] as const;

const FORMS: GovernmentForm[] = [
  {
    fileName: 'dd-2875-2009.pdf',
    dateLabel: '12. Date',
    sections: [
      {
        signatureLabel: 'User signature',
        textsByLabel: {
          'System name': 'Property records',
          'Requestor Name': 'Whitfield, Dana R.',
          '8. Official mailing address': 'Building 12, Room 4',
          '11. User typed name': 'Dana R. Whitfield',
        },
        checkboxLabels: ['10. IA training'],
        choicesByLabel: { 'Type of request': 'init', '9. Citizenship': 'US' },
      },
      {
        signatureLabel: "18. Supervisor's signature",
        textsByLabel: {
          'Part 2 - Endorsement': 'Needs access to keep unit property records (primary duty).',
          "17. Supervisor's name": 'Okafor, Marcus',
        },
        checkboxLabels: ['14. Type of access required', '16. Verification of need to know'],
      },
      {
        signatureLabel: '31. Security manager signature',
        isOnNextPage: true,
        textsByLabel: { '28.b. Clearance level': 'Public trust', '29. Verified by': 'Nguyễn, Linh' },
        choicesByLabel: { '28.c. IT level designation': 'II' },
      },
    ],
  },
  {
    fileName: 'dd-1351-2-2011.pdf',
    dateLabel: '20.b. Date',
    sections: [
      {
        signatureLabel: '20.a. Claimant signature',
        textsByLabel: {
          '2. Name (last, first': 'Whitfield, Dana R.',
          '3. Grade': 'GS-12',
          '6.b. City': 'Springfield',
          '18.b. Nature of Expense, line 9': 'Airport parking',
          '18.c. Amount, line 9': '48.00',
          '29. Remarks': 'Return flight was delayed by one day.',
        },
        checkboxLabels: ['1. Payment', '5. Type of Payment'],
      },
      {
        signatureLabel: 'd. Reviewer signature',
        textsByLabel: { "c. Reviewer's printed name": 'Okafor, Marcus' },
      },
      {
        signatureLabel: "b. Approving Official's signature",
        textsByLabel: { '21. Approving official': 'Nguyễn, Linh' },
      },
    ],
  },
];

async function assignSections(page: Page, { dateLabel, sections }: GovernmentForm): Promise<void> {
  await page.getByRole('button', { name: dateLabel }).click();
  await page.getByRole('switch', { name: 'Date signed' }).click();
  await closePhoneSheet(page);
  for (const [index, { signatureLabel, isOnNextPage }] of sections.entries()) {
    const guest = GUESTS[index - 1];
    if (guest) await addSigner(page, guest);
    if (isOnNextPage) await getButton(page, 'Next page').click();
    const signatureField = page.getByRole('button', { name: signatureLabel });
    await signatureField.click();
    await expect(signatureField).not.toHaveAccessibleName(/Unassigned$/);
  }
  await getButton(page, 'Done').click();
}

async function fillSection(page: Page, section: FormSection): Promise<void> {
  const searchBox = page.getByRole('searchbox', { name: 'Search fields' });
  await openFieldList(page);
  for (const [name, text] of Object.entries(section.textsByLabel)) {
    await searchBox.fill(name);
    await page.getByRole('textbox', { name }).fill(text);
  }
  for (const name of section.checkboxLabels ?? []) {
    await searchBox.fill(name);
    await page.getByRole('checkbox', { name }).click();
  }
  for (const [name, choice] of Object.entries(section.choicesByLabel ?? {})) {
    await searchBox.fill(name);
    await page.getByRole('radio', { name: choice, exact: true }).click();
  }
  await searchBox.fill(section.signatureLabel);
}

async function signSection(
  app: AppInstance,
  section: FormSection,
  guest: (typeof GUESTS)[number] | undefined,
): Promise<void> {
  const { page } = app;
  if (guest) {
    await app.updateSettings({ cardProfileName: guest.cardProfileName });
    await getButton(page, `${guest.name} signs on this device`).click();
    await page.getByRole('button', { name: 'Someone else, in person' }).click();
  }
  await fillSection(page, section);
  await (guest ? drawSignature(page) : tapToSign(page));
  await finishFields(page);
  await submitPin(page);
  await expectSigned(page);
}

test.skip(!process.env.CORPUS_DIRECTORY, 'CORPUS_DIRECTORY is not set');

for (const form of FORMS) {
  test(`three signers fill and sign ${form.fileName} on a phone`, async ({ app, page }, testInfo) => {
    const originalBytes = readCorpusFile('forms', form.fileName);
    await app.setOnline(false);
    await app.withAccount((account) => Promise.all([seedAppearance(account), addTestCardIdentity(account)]));
    await prepareSample(app, { title: 'Government form', createPdf: () => Promise.resolve(originalBytes) });

    await assignSections(page, form);
    for (const [index, section] of form.sections.entries())
      await signSection(app, section, GUESTS[index - 1]);
    const { bytes } = await exportFormat(app, 'Signed PDF');
    await writeFile(testInfo.outputPath(form.fileName), bytes);

    const renderedText = extractText(bytes);
    const expectedTexts = form.sections.flatMap(({ textsByLabel }) => Object.values(textsByLabel));
    expect(expectedTexts.filter((text) => !renderedText.includes(text))).toEqual([]);
    expect(getPdfsigVerdicts(bytes)).toEqual([PDFSIG_VALID, PDFSIG_VALID, PDFSIG_VALID]);
    expect(findQpdfProblems(originalBytes)).toEqual(expect.arrayContaining(findQpdfProblems(bytes)));
  });
}
