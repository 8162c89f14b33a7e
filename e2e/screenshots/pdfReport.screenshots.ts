import { randomUUID } from 'node:crypto';

import { PAGE_LAYOUT } from '@/domain/importExport/pdf/pageLayout';

import { seedDemoFamily } from '../../dev/demo/seedDemoFamily';
import { test } from '../support/fixtures';
import { openImportExport } from '../support/importSteps';

const A4_VIEWPORT = { width: 794, height: 1123 };

const REPORTS = [
  { name: 'pdf-report', unitLabel: /^Kilograms/ },
  { name: 'pdf-report-stones', unitLabel: /^Stones/ },
];

// The report has one size and one theme, so it is saved beside the four variant directories.
for (const { name, unitLabel } of REPORTS) {
  test(name, async ({ account, app, context, page }) => {
    await seedDemoFamily(account.api, randomUUID);
    await app.launchSignedIn(account);
    await app.openTab('Me');
    await app.getButton(/^Units/).click();
    await page.getByRole('radio', { name: unitLabel }).click();
    await app.getButton('Back').click();
    await openImportExport(app);
    await app.getButton(/^Period/).click();
    await page.getByRole('radio', { name: 'Past 3 months' }).click();
    const reportHtml = page.evaluate(
      () =>
        new Promise<string>((resolve) => {
          devAppServices.fileService.sharePdf = async (_, html) => resolve(html);
        }),
    );
    await app.getButton(/^PDF report/).click();

    const html = await reportHtml;
    const reportPage = await context.newPage();
    await reportPage.setContent(html);
    await reportPage.pdf({ path: `screenshots/${name}.pdf`, preferCSSPageSize: true });

    await reportPage.setViewportSize(A4_VIEWPORT);
    await reportPage.addStyleTag({ content: `body { padding: ${PAGE_LAYOUT.margin}pt; }` });
    await reportPage.screenshot({ path: `screenshots/${name}.png` });
  });
}
