import type { FakeRequest, FakeRoute } from '../FakeRoute';

function createPutRoute(path: string, entity: 'scale' | 'notificationPrefs' | 'healthLink') {
  return {
    endpoint: `PUT ${path}`,
    handle({ account, body: { baseRevision, ...fields } }: FakeRequest<{ baseRevision?: number }>) {
      account.assertWritable(entity, account.id, baseRevision);
      return account.saveRow(entity, account.id, fields);
    },
  };
}

export function createSettingRoutes(): FakeRoute[] {
  return [
    createPutRoute('/scale', 'scale'),
    { endpoint: 'DELETE /scale', handle: ({ account }) => account.deleteRow('scale', account.id) },
    createPutRoute('/notification-prefs', 'notificationPrefs'),
    createPutRoute('/health-link', 'healthLink'),
  ];
}
