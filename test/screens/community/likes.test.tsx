import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { HttpClient } from '@/services/api/createHttpClient';
import { deletePost, getPost } from '@/services/api/posts';
import type { Post } from '@/services/community/types';

import { addPost } from '../../support/communityMembers';
import { expectTextToDisappear } from '../../support/expectTextToDisappear';
import type { TestApp } from '../../support/TestApp';
import { pressButton } from '../../support/userActions';
import { createCommunityFixture, getRefreshControl, openCommunity } from './communityFixture';

let app: TestApp;
let daniel: HttpClient;
let maya: HttpClient;
let post: Post;

beforeEach(async () => {
  ({ app, daniel, maya } = await createCommunityFixture());
  post = await addPost(maya, 'Sunrise hike');
  await openCommunity(app);
  await screen.findByText('Sunrise hike');
});

/** The server responds immediately. Resolves with the function that delivers the response. */
async function refreshFeedWithPausedResponse() {
  const interceptors = app.services.httpClient.interceptors.response;
  const pausedResponse = new Promise<() => void>((onArrival) => {
    const interceptorId = interceptors.use((response) => {
      interceptors.eject(interceptorId);
      return new Promise((resolve) => onArrival(() => resolve(response)));
    });
  });
  await fireEventAsync(getRefreshControl(), 'refresh');
  return pausedResponse;
}

function listLikeMethods() {
  return app.api.requests
    .filter(({ endpoint }) => endpoint.endsWith('/like'))
    .map(({ endpoint }) => endpoint.split(' ')[0]);
}

it('shows a like before the server responds', async () => {
  const pausedRequest = app.api.pauseNextRequest(`POST /posts/${post.id}/like`);

  await pressButton('Like, 0 likes');

  expect(await screen.findByLabelText('Unlike, 1 like')).toBeOnTheScreen();
  await app.resumeRequest(pausedRequest);
});

it('rolls back a like that fails', async () => {
  app.api.failNextRequest(`POST /posts/${post.id}/like`);

  await pressButton('Like, 0 likes');

  await screen.findByText('Something went wrong. Please try again.');
  expect(await screen.findByLabelText('Like, 0 likes')).toBeOnTheScreen();
});

it('ends in the state of the last tap when the first request is slow', async () => {
  const pausedRequest = app.api.pauseNextRequest(`POST /posts/${post.id}/like`);
  await pressButton('Like, 0 likes');
  await pressButton('Unlike, 1 like');

  await app.resumeRequest(pausedRequest);

  await waitFor(() => expect(listLikeMethods()).toEqual(['POST', 'DELETE']));
  expect(await getPost(daniel, post.id)).toMatchObject({ isLiked: false, likeCount: 0 });
  expect(await screen.findByLabelText('Like, 0 likes')).toBeOnTheScreen();
});

it('keeps a like when an older feed response arrives after it', async () => {
  const resumeResponse = await refreshFeedWithPausedResponse();
  await pressButton('Like, 0 likes');
  await screen.findByLabelText('Unlike, 1 like');

  await act(async () => resumeResponse());

  await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
  expect(screen.getByLabelText('Unlike, 1 like')).toBeOnTheScreen();
});

it('removes a deleted post when it is liked', async () => {
  await deletePost(maya, post.id);

  await pressButton('Like, 0 likes');

  await expectTextToDisappear('Sunrise hike');
});
