import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { getPhoto } from '../services/community/photos.js';

export const photoRoutes = [
  defineRoute({
    method: 'get',
    path: '/photos/{id}',
    operationId: 'getPhoto',
    summary: "Read a post's photo or an author's profile photo",
    // The id of a profile photo is a hash, which has no UUID version.
    params: z.object({ id: z.guid() }),
    response: z.instanceof(Buffer),
    binaryContentType: 'image/jpeg',
    cacheControl: 'private, max-age=3600',
    errors: ['not_found'],
    handle: (context, { params }) => getPhoto(context, params.id),
  }),
];
