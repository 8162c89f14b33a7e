import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { HttpClient } from '@/services/api/createHttpClient';
import { deletePost } from '@/services/api/posts';
import type { Post } from '@/services/community/types';

import { addComment, addPost } from '../../support/communityMembers';
import { expectTextToDisappear } from '../../support/expectTextToDisappear';
import type { TestApp } from '../../support/TestApp';
import { enterText, pressButton } from '../../support/userActions';
import { createCommunityFixture, listTexts, openCommunity } from './communityFixture';

let app: TestApp;
let daniel: HttpClient;
let maya: HttpClient;
let post: Post;

beforeEach(async () => {
  ({ app, daniel, maya } = await createCommunityFixture());
  post = await addPost(daniel, 'First run');
});

async function openPost() {
  await openCommunity(app);
  await pressButton('First run');
  await screen.findByText('Comments');
}

async function sendComment(text: string) {
  await enterText('Comment', text);
  await pressButton('Send comment');
}

/** Disconnects first, so that the feed shows its cache and not a new response. */
async function returnToCachedFeed() {
  app.api.setOffline(true);
  await pressButton('Back');
  await screen.findByText('Offline');
}

describe('post', () => {
  it('is shown as unavailable after its deletion on another phone', async () => {
    await openCommunity(app);
    await screen.findByText('First run');
    await deletePost(daniel, post.id);

    await pressButton('First run');

    expect(await screen.findByText('This post is no longer available')).toBeOnTheScreen();
  });

  it('shows a like in the feed', async () => {
    await openPost();
    await pressButton('Like, 0 likes');
    await screen.findByLabelText('Unlike, 1 like');

    await returnToCachedFeed();

    expect(screen.getByLabelText('Unlike, 1 like')).toBeOnTheScreen();
  });

  async function startEditing() {
    await openPost();
    await pressButton('Options for Daniel’s post');
    await pressButton('Edit post');
    await enterText('Text', 'First 5 km run');
  }

  it('shows edited text in the feed', async () => {
    await startEditing();
    await pressButton('Save');
    await expectTextToDisappear('Save');

    await returnToCachedFeed();

    expect(screen.getByText('First 5 km run')).toBeOnTheScreen();
    expect(screen.getByText(/· Edited$/)).toBeOnTheScreen();
  });

  it('keeps edited text when saving fails', async () => {
    await startEditing();
    app.api.failNextRequest('PATCH /posts');

    await pressButton('Save');

    await screen.findByText('Something went wrong. Please try again.');
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('First 5 km run');
  });

  it('asks before edited text is discarded', async () => {
    await startEditing();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('First 5 km run');
  });

  it('keeps the editor open while the text is being saved', async () => {
    await startEditing();
    const pausedRequest = app.api.pauseNextRequest('PATCH /posts');
    await pressButton('Save');
    await waitFor(() => expect(screen.getByLabelText('Text')).toHaveProp('readOnly', true));

    await pressButton('Close');

    expect(screen.getByLabelText('Text')).toBeOnTheScreen();
    await app.resumeRequest(pausedRequest);
    await screen.findByText('Post updated');
  });

  it('returns to the feed after its deletion', async () => {
    await openPost();
    await pressButton('Options for Daniel’s post');
    await pressButton('Delete post');

    await pressButton('Delete');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });
});

describe('comments', () => {
  it('lists the oldest first', async () => {
    await addComment(maya, post.id, 'Reply 1');
    await addComment(daniel, post.id, 'Reply 2');
    await openPost();

    await sendComment('Reply 3');

    await waitFor(() => expect(listTexts(/^Reply/)).toEqual(['Reply 1', 'Reply 2', 'Reply 3']));
  });

  it('lists a new comment once and last when its page loads later', async () => {
    const expectedTexts = Array.from({ length: 33 }, (_, index) => `Reply ${index}`);
    for (const text of expectedTexts.slice(0, -1)) await addComment(maya, post.id, text);
    await openPost();
    await sendComment('Reply 32');
    await screen.findByLabelText('33 comments');

    await pressButton('Load more');

    await waitFor(() =>
      expect(screen.getByTestId('comments').props.data.map(({ text }) => text)).toEqual(
        expectedTexts,
      ),
    );
  });

  it('does not displace a new comment by loading the pages before it', async () => {
    for (let index = 0; index < 32; index++) await addComment(maya, post.id, `Reply ${index}`);
    await openPost();
    await sendComment('Thanks');
    await screen.findByLabelText('33 comments');
    const previousRequestCount = app.api.requests.length;

    await fireEventAsync(screen.getByTestId('comments'), 'endReached');

    expect(app.api.requests).toHaveLength(previousRequestCount);
  });

  it('updates the count in the feed', async () => {
    await openPost();
    await sendComment('Thanks');
    await screen.findByText('Thanks');

    await returnToCachedFeed();

    expect(screen.getByLabelText('1 comment')).toBeOnTheScreen();
  });

  describe('of a suspended account', () => {
    beforeEach(async () => {
      await openPost();
      app.api.suspendAccount(app.email);
      await sendComment('Thanks');
    });

    it('gives the reason for the refusal', async () => {
      expect(await screen.findByText(/Your account is suspended/)).toBeOnTheScreen();
    });

    it('keeps the text after the refusal', async () => {
      await screen.findByText(/Your account is suspended/);

      expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Thanks');
    });
  });

  it('keeps text that is typed while a comment is being sent', async () => {
    await openPost();
    const pausedRequest = app.api.pauseNextRequest(`POST /posts/${post.id}/comments`);
    await sendComment('Thanks.');
    await enterText('Comment', 'Thanks. Also');

    await app.resumeRequest(pausedRequest);

    await screen.findByText('Thanks.');
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Also');
  });

  it('keeps replacement text that contains the comment being sent', async () => {
    await openPost();
    const pausedRequest = app.api.pauseNextRequest(`POST /posts/${post.id}/comments`);
    await sendComment('ok');
    await enterText('Comment', 'Looks great');

    await app.resumeRequest(pausedRequest);

    await screen.findByText('ok');
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Looks great');
  });

  it('refuses text beyond 500 characters', async () => {
    await openPost();

    await enterText('Comment', 'a'.repeat(501));

    expect(screen.getByText('Shorten this by 1 character.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send comment')).toBeDisabled();
  });

  it('asks before an unsent comment is discarded', async () => {
    await openPost();
    await enterText('Comment', 'Thanks');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('edits the user’s own comment', async () => {
    await addComment(daniel, post.id, 'Thanks');
    await openPost();
    await pressButton('Options for Daniel’s comment');
    await pressButton('Edit comment');
    await enterText('Text', 'Thanks, all');

    await pressButton('Save');

    expect(await screen.findByText('Thanks, all')).toBeOnTheScreen();
  });

  it('deletes the user’s own comment', async () => {
    await addComment(daniel, post.id, 'Thanks');
    await openPost();
    await pressButton('Options for Daniel’s comment');
    await pressButton('Delete comment');

    await pressButton('Delete');

    await expectTextToDisappear('Thanks');
    expect(await screen.findByLabelText('0 comments')).toBeOnTheScreen();
  });

  it('removes the comments of a blocked author', async () => {
    await addComment(maya, post.id, 'Too slow');
    await openPost();
    await pressButton('Options for Maya’s comment');
    await pressButton('Block Maya');

    await pressButton('Block');

    await expectTextToDisappear('Too slow');
    expect(await screen.findByLabelText('0 comments')).toBeOnTheScreen();
  });
});
