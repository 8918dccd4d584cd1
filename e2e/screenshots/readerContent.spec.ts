import { addresses } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { scrollListTo } from '../support/gestures';
import { chooseMenuItem, launchApp } from '../support/navigation';
import { openExtraction } from '../support/reader';
import { VARIANTS } from '../support/variants';

const LINK_URL = 'https://harborpost.example/timetable';
const IMAGE_URL = `${addresses.standInUrl}/illustrations/coast/ferry.png`;

const FORMATTED_PAGE = {
  title: 'How the ferry’s timetable is made',
  html: `
    <p>There are 2<sup>n−1</sup> routes, and <del>six</del> four of them cut CO<sub>2</sub>.</p>
    <blockquote><p>The tide decides.</p><p>We only write it down.</p></blockquote>
    <table>
      <caption>Fares from <em>The Pilot</em>. See the <a href="${LINK_URL}">timetable</a>.</caption>
      <tr><th>Ticket</th><th>Includes</th></tr>
      <tr>
        <td><b>Island rover</b><br>Any sailing for seven days</td>
        <td><a href="${LINK_URL}">A bicycle or a dog</a><br>Tea, <em>if the sea is calm</em></td>
      </tr>
    </table>
    <pre>for (const sailing of timetable) {\n  sailing.departure = findHighTide(sailing.day);\n}</pre>
    <figure data-block="embed" data-url="https://social.harborpost.example/@maren/1">
      <blockquote><p>Herons at dawn.</p>— <a href="${LINK_URL}">Maren Holt</a></blockquote>
    </figure>
    <figure data-block="embed" data-url="https://harborpost.example/listen/7"></figure>
    <aside data-skip-tts>
      <p>Maren Holt is our transport editor. Get <a href="${LINK_URL}">her newsletter</a>.</p>
    </aside>
    <aside data-block="related"><a href="${LINK_URL}">Ferry fares frozen until spring</a></aside>`,
};

const HEBREW_PAGE = {
  title: 'רכבות הלילה חוזרות לחוף',
  html: `
    <figure><img src="${IMAGE_URL}"><figcaption>החוף עם שחר.</figcaption></figure>
    <p>Night Express יצאה בשעה 22:14, וכל הדרגשים נמכרו מראש.</p>
    <ol><li>קונים כרטיס</li><li>עולים לרכבת</li></ol>
    <table><tr><th>מחלקה</th><th>מחיר</th></tr><tr><td>תא</td><td>119</td></tr></table>`,
};

for (const { name, theme, viewport } of VARIANTS) {
  test(`formatted blocks, ${name}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await launchApp(page, { settings: { theme } });
    await openExtraction(page, FORMATTED_PAGE);
    await captureScreen(page, `${name}/reader-formatting`);
    await scrollListTo(page.getByText('Related stories'));
    await captureScreen(page, `${name}/reader-blocks`);
    await chooseMenuItem(page, 'Story options', 'Standard view');
    await captureScreen(page, `${name}/reader-standard`);
  });
}

test('a right-to-left article', async ({ page }) => {
  await launchApp(page);
  await openExtraction(page, HEBREW_PAGE);
  await captureScreen(page, 'reader-right-to-left');
});

test('an article without text', async ({ page }) => {
  await launchApp(page);
  await openExtraction(page, { title: 'Harbour closed on Sunday', html: '' });
  await captureScreen(page, 'reader-empty');
  await chooseMenuItem(page, 'Story options', 'Tags');
  await captureScreen(page, 'reader-tags');
});
