import { renderActivityFiles } from '../../plugins/privacyPolicyActivityFiles';

const files = renderActivityFiles('org.example.app', {
  title: 'Privacy',
  summary: 'Summary',
  sections: [{ heading: 'Data & logs', paragraphs: ['Kept < 1 day'] }],
});

it('renders the policy as HTML with escaped text', () => {
  expect(files['res/raw/privacy_policy.html']).toBe(
    '<h1>Privacy</h1>\n<p>Summary</p>\n<h4>Data &amp; logs</h4>\n<p>Kept &lt; 1 day</p>\n',
  );
});

it('declares the activity in the package of the app', () => {
  expect(files['java/org/example/app/PrivacyPolicyActivity.kt']).toMatch(
    /^package org\.example\.app\n/,
  );
});
