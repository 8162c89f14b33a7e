import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { blockAccount } from '@/services/api/blocks';
import type { HttpClient } from '@/services/api/createHttpClient';
import { deletePost } from '@/services/api/posts';
import type { Post } from '@/services/community/types';

import { addPost } from '../../support/communityMembers';
import { expectTextToDisappear } from '../../support/expectTextToDisappear';
import type { TestApp } from '../../support/TestApp';
import { openTab, pressButton, selectOption } from '../../support/userActions';
import {
  createCommunityFixture,
  getRefreshControl,
  listTexts,
  openCommunity,
  restartInCommunity,
} from './communityFixture';

let app: TestApp;
let daniel: HttpClient;
let maya: HttpClient;

beforeEach(async () => {
  ({ app, daniel, maya } = await createCommunityFixture());
});

function countFeedRequests() {
  return app.api.requests.filter(({ endpoint }) => endpoint === 'GET /posts').length;
}

it('shows the empty state when the feed has no posts', async () => {
  await openCommunity(app);

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

it('loads on a retry after the first request failed', async () => {
  await addPost(maya, 'Sunrise hike');
  app.api.failNextRequest('GET /posts');
  await openCommunity(app);

  await pressButton('Try again');

  expect(await screen.findByText('Sunrise hike')).toBeOnTheScreen();
});

it('neither skips nor repeats a post when one is published between two pages', async () => {
  const expectedIds: string[] = [];
  for (let index = 0; index < 25; index++)
    expectedIds.unshift((await addPost(maya, `Walk ${index}`)).id);
  await openCommunity(app);
  await screen.findByText('Walk 24');
  await addPost(maya, 'Walk 25');

  await fireEventAsync(screen.getByTestId('feed'), 'endReached');

  await waitFor(() =>
    expect(screen.getByTestId('feed').props.data.map(({ id }) => id)).toEqual(expectedIds),
  );
});

it('requests only the first page on a pull to refresh', async () => {
  for (let index = 0; index < 25; index++) await addPost(maya, `Walk ${index}`);
  await openCommunity(app);
  await pressButton('Load more');
  await waitFor(() => expect(screen.getByTestId('feed').props.data).toHaveLength(25));
  await addPost(maya, 'Walk 25');
  const previousRequestCount = countFeedRequests();

  await fireEventAsync(getRefreshControl(), 'refresh');

  await waitFor(() => expect(screen.getByTestId('feed').props.data[0].text).toBe('Walk 25'));
  expect(countFeedRequests()).toBe(previousRequestCount + 1);
});

it('collapses a long post until it is tapped', async () => {
  const { text } = await addPost(maya, 'Step by step.'.repeat(30));
  await openCommunity(app);
  expect(await screen.findByText(text)).toHaveProp('numberOfLines', 4);

  await pressButton(/Read more/);

  expect(screen.getByText(text).props.numberOfLines).toBeUndefined();
});

it('aligns right-to-left text to the right', async () => {
  await addPost(maya, 'مشيت اليوم');
  await openCommunity(app);

  expect(await screen.findByText('مشيت اليوم')).toHaveStyle({ textAlign: 'right' });
});

it('shows an author’s posts again after unblocking', async () => {
  const post = await addPost(maya, 'Sunrise hike');
  await blockAccount(daniel, post.authorAccountId);
  await app.launchSignedIn();
  await openTab('Me');
  await pressButton(/Account/);
  await pressButton(/^Blocked/);

  await pressButton('Unblock Maya');
  await screen.findByText('You haven’t blocked anyone');
  await pressButton('Back');
  await pressButton('Back');
  await openTab('Community');

  expect(await screen.findByText('Sunrise hike')).toBeOnTheScreen();
});

describe('with a post by another member', () => {
  let post: Post;

  beforeEach(async () => {
    post = await addPost(maya, 'Sunrise hike', 2);
    await openCommunity(app);
    await screen.findByText('Sunrise hike');
  });

  it('requests photos with the bearer token', () => {
    expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source)).toContainEqual({
      uri: `https://api.kinscale.test${post.photos[0]}`,
      headers: { Authorization: `Bearer ${app.session.token}` },
      cacheKey: post.photos[0],
    });
  });

  it('puts a new post first after a pull to refresh', async () => {
    await addPost(maya, 'Evening hike');

    await fireEventAsync(getRefreshControl(), 'refresh');

    await waitFor(() => expect(listTexts(/hike$/)).toEqual(['Evening hike', 'Sunrise hike']));
  });

  it('refreshes when the tab regains focus', async () => {
    await openTab('Me');
    await deletePost(maya, post.id);

    await openTab('Community');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  it('opens a photo in the full-screen viewer', async () => {
    await pressButton('View photo 1 of 2');

    expect(await screen.findByLabelText('Next photo')).toBeEnabled();
    expect(screen.getByLabelText('Previous photo')).toBeDisabled();
  });

  describe('after a report', () => {
    beforeEach(async () => {
      await pressButton('Options for Maya’s post');
      await pressButton('Report post');
      await selectOption('Harmful health advice');
      await pressButton('Send report');
    });

    it('sends the selected reason', async () => {
      await waitFor(() =>
        expect(app.api.requests).toContainEqual(
          expect.objectContaining({
            endpoint: `POST /posts/${post.id}/report`,
            body: { reason: 'harmful_advice' },
          }),
        ),
      );
    });

    it('removes the post', async () => {
      await expectTextToDisappear('Sunrise hike');
    });
  });

  it('offers neither editing nor deletion', async () => {
    await pressButton('Options for Maya’s post');

    await screen.findByText('Report post');
    expect(screen.queryByText(/(Edit|Delete) post/)).toBeNull();
  });

  describe('after a restart without a connection', () => {
    async function restartOffline() {
      app.api.setOffline(true);
      await restartInCommunity(app);
      await screen.findByText('Offline');
    }

    it('shows the stored page read-only', async () => {
      await restartOffline();

      expect(await screen.findByText('Sunrise hike')).toBeOnTheScreen();
      expect(screen.getByLabelText('Like, 0 likes')).toBeDisabled();
      expect(screen.getByLabelText('Options for Maya’s post')).toBeDisabled();
      expect(screen.getByLabelText('New post')).toBeDisabled();
    });

    it('shows an earlier like', async () => {
      await pressButton('Like, 0 likes');
      await screen.findByLabelText('Unlike, 1 like');

      await restartOffline();

      expect(await screen.findByLabelText('Unlike, 1 like')).toBeOnTheScreen();
    });

    it('does not show the posts of a blocked author', async () => {
      await pressButton('Options for Maya’s post');
      await pressButton('Block Maya');
      await pressButton('Block');
      await screen.findByText('Maya is blocked');

      await restartOffline();

      expect(screen.queryByText('Sunrise hike')).toBeNull();
    });

    it('opens a stored post', async () => {
      await restartOffline();

      await pressButton('Sunrise hike');

      expect(await screen.findByText('Showing the saved post.')).toBeOnTheScreen();
    });
  });

  it('leaves the offline state when the connection returns', async () => {
    await app.setOffline(true);
    await screen.findByText('Offline');

    await app.setOffline(false);

    await expectTextToDisappear('Offline');
  });
});
