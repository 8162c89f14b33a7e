import type { Page } from '@playwright/test';

/** Runs before the app, because only the message that prepares a statement contains its SQL. */
export function recordStatements() {
  globalThis.sqlByStatementId = new Map();
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message) {
    const { nativeStatementId, source } = message.data;
    if (message.type === 'prepare') globalThis.sqlByStatementId.set(nativeStatementId, source);
    postMessage.call(this, message);
  };
}

/** Intercepts each execution of a statement that contains `sqlFragment`. */
export function interceptQueries(page: Page, sqlFragment: string, action: 'fail' | 'suspend') {
  return page.evaluate(
    (rule) => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (message) {
        const sql = globalThis.sqlByStatementId.get(message.data.nativeStatementId);
        const isMatch = message.type === 'run' && sql.includes(rule.sqlFragment);
        if (!isMatch) postMessage.call(this, message);
        else if (rule.action === 'fail') throw new Error('I/O error');
      };
    },
    { sqlFragment, action },
  );
}
