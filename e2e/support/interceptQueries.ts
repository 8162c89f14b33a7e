import type { Page } from '@playwright/test';

/** Intercepts each message to the browser's SQLite worker that contains `sqlFragment`. */
export function interceptQueries(page: Page, sqlFragment: string, action: 'fail' | 'suspend') {
  return page.evaluate(
    (rule) => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (message) {
        if (!JSON.stringify(message).includes(rule.sqlFragment)) postMessage.call(this, message);
        else if (rule.action === 'fail') throw new Error('I/O error');
      };
    },
    { sqlFragment, action },
  );
}
