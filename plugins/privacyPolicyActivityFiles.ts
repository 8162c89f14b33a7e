import escapeHtml from 'escape-html';

import type { LegalDocument } from '../src/types/legalDocument';

export const ACTIVITY_CLASS_NAME = 'PrivacyPolicyActivity';

function renderHtml({ title, summary, sections }: LegalDocument): string {
  const renderElement = (tag: string, text: string): string =>
    `<${tag}>${escapeHtml(text)}</${tag}>\n`;
  return [
    renderElement('h1', title),
    renderElement('p', summary),
    ...sections.flatMap(({ heading, paragraphs }) => [
      renderElement('h4', heading),
      ...paragraphs.map((paragraph) => renderElement('p', paragraph)),
    ]),
  ].join('');
}

function renderActivitySource(packageName: string): string {
  return `package ${packageName}

import android.content.res.Configuration
import android.os.Bundle
import android.text.Html
import android.widget.ScrollView
import android.widget.TextView
import androidx.appcompat.app.AppCompatActivity
import androidx.core.view.WindowCompat

class ${ACTIVITY_CLASS_NAME} : AppCompatActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val html = resources.openRawResource(R.raw.privacy_policy).bufferedReader().use { it.readText() }
    val padding = (20 * resources.displayMetrics.density).toInt()

    val textView = TextView(this)
    textView.setTextAppearance(android.R.style.TextAppearance_Material_Subhead)
    textView.setPadding(padding, padding, padding, padding)
    textView.text = Html.fromHtml(html, Html.FROM_HTML_MODE_LEGACY)

    val scrollView = ScrollView(this)
    scrollView.fitsSystemWindows = true
    scrollView.addView(textView)
    setContentView(scrollView)

    val nightMode = resources.configuration.uiMode and Configuration.UI_MODE_NIGHT_MASK
    WindowCompat.getInsetsController(window, scrollView).isAppearanceLightStatusBars =
      nightMode != Configuration.UI_MODE_NIGHT_YES
  }
}
`;
}

/** Returns the content of each file by its path relative to android/app/src/main. */
export function renderActivityFiles(
  packageName: string,
  policy: LegalDocument,
): Record<string, string> {
  const sourcePath = `java/${packageName.replaceAll('.', '/')}/${ACTIVITY_CLASS_NAME}.kt`;
  return {
    [sourcePath]: renderActivitySource(packageName),
    'res/raw/privacy_policy.html': renderHtml(policy),
  };
}
