import type { ExpoPushMessage } from 'expo-server-sdk';
import { QueryTypes, type Sequelize } from 'sequelize';
import type { PushDeliveryModel } from '../../models/pushDelivery.js';
import { BLOCKED_ACCOUNT_IDS_SQL, IS_POST_VISIBLE_SQL } from '../community/visibility.js';

type PushContent = Pick<ExpoPushMessage, 'title' | 'body' | 'channelId' | 'data'>;

interface Recipient {
  accountId: string;
  communityOn: boolean;
  goalOn: boolean;
}

function findRecipient(database: Sequelize, token: string): Promise<Recipient | null> {
  return database.query<Recipient>(
    `SELECT account_id AS "accountId",
       coalesce(community_on, true) AS "communityOn", coalesce(goal_on, true) AS "goalOn"
     FROM push_tokens
     JOIN sessions ON sessions.id = session_id
     LEFT JOIN notification_prefs USING (account_id)
     WHERE token = $token`,
    { bind: { token }, type: QueryTypes.SELECT, plain: true },
  );
}

/** Omits the text of the post and of the comment, which can contain a weight. */
async function buildCommunityContent(
  database: Sequelize,
  { accountId, communityOn }: Recipient,
  { eventType, actorAccountId, targetId: postId }: PushDeliveryModel,
): Promise<PushContent | null> {
  if (!communityOn) return null;
  const [actor] = await database.query<{ name: string }>(
    `SELECT name FROM authors JOIN accounts ON accounts.id = account_id
     WHERE account_id = $actorAccountId AND NOT is_suspended
       AND account_id NOT IN (${BLOCKED_ACCOUNT_IDS_SQL})
       AND EXISTS (SELECT FROM posts WHERE id = $postId AND ${IS_POST_VISIBLE_SQL})`,
    { bind: { accountId, actorAccountId, postId }, type: QueryTypes.SELECT },
  );
  if (!actor) return null;
  const text =
    eventType === 'like'
      ? { title: 'New like', body: `${actor.name} liked your post.` }
      : { title: 'New comment', body: `${actor.name} commented on your post.` };
  return { ...text, channelId: 'community', data: { type: 'post', postId } };
}

/** Omits the weight and the profile's name, because the message passes through third parties. */
function buildGoalContent({ goalOn }: Recipient, profileId: string): PushContent | null {
  if (!goalOn) return null;
  return {
    title: 'Goal reached',
    body: 'Congratulations! Tap to see the progress.',
    channelId: 'goals',
    data: { type: 'goal', profileId },
  };
}

/** Returns null if a toggle, a block or moderation suppresses the notification. */
export async function buildPushMessage(
  database: Sequelize,
  delivery: PushDeliveryModel,
): Promise<ExpoPushMessage | null> {
  const recipient = await findRecipient(database, delivery.token);
  if (!recipient) return null;
  const content =
    delivery.eventType === 'goal'
      ? buildGoalContent(recipient, delivery.targetId)
      : await buildCommunityContent(database, recipient, delivery);
  return content && { to: delivery.token, sound: 'default', priority: 'high', ...content };
}
