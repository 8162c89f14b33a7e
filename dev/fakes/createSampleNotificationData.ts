import { listPosts } from '@/services/api/posts';
import { listProfiles } from '@/services/database/profiles';
import type { NotificationData } from '@/services/device/NotificationService';
import { useSessionStore } from '@/store/sessionStore';

/** Returns a payload that refers to the newest post or to the owner's goal. */
export async function createSampleNotificationData(
  type: NotificationData['type'],
): Promise<NotificationData> {
  if (type === 'reminder') return { type };

  const sessionState = useSessionStore.getState();
  const httpClient = globalThis.devAppServices?.httpClient;
  if (sessionState.status !== 'signedIn' || !httpClient) throw new Error('Sign in first.');

  if (type === 'goal') {
    const [owner] = await sessionState.session.database.read(listProfiles);
    if (!owner) throw new Error('Create a profile first.');
    return { type, profileId: owner.id };
  }
  const [post] = (await listPosts(httpClient)).items;
  if (!post) throw new Error('Publish a post first.');
  return { type, postId: post.id };
}
