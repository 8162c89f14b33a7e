import { defineRoute } from '../http/route.js';
import { productPageSchema } from '../schemas/product.js';
import { listProducts } from '../services/products.js';

export const productRoutes = [
  defineRoute({
    method: 'get',
    path: '/products',
    operationId: 'listProducts',
    summary: 'List the whole catalogue in one page',
    response: productPageSchema,
    handle: async () => ({ items: await listProducts(), nextCursor: null }),
  }),
];
