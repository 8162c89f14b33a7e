import type { ApiSchemas } from './ApiSchemas';
import type { HttpClient } from './createHttpClient';

export async function putScale(
  client: HttpClient,
  input: ApiSchemas['ScaleInput'],
): Promise<ApiSchemas['Scale']> {
  return (await client.put<ApiSchemas['Scale']>('/scale', input)).data;
}

export async function deleteScale(client: HttpClient): Promise<void> {
  await client.delete('/scale');
}

export async function putNotificationPrefs(
  client: HttpClient,
  input: ApiSchemas['NotificationPrefsInput'],
): Promise<ApiSchemas['NotificationPrefs']> {
  return (await client.put<ApiSchemas['NotificationPrefs']>('/notification-prefs', input)).data;
}

export async function putHealthLink(
  client: HttpClient,
  input: ApiSchemas['HealthLinkInput'],
): Promise<ApiSchemas['HealthLink']> {
  return (await client.put<ApiSchemas['HealthLink']>('/health-link', input)).data;
}
