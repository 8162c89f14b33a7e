import type { Sequelize } from 'sequelize';
import { ProductModel } from '../models/product.js';
import type { Product } from '../schemas/product.js';
import { acquireLock } from './advisoryLocks.js';

export function listProducts(): Promise<Product[]> {
  return ProductModel.findAll({
    attributes: ['id', 'title', 'priceText', 'imageUrl', 'shopUrl'],
    order: ['sortIndex'],
    raw: true,
  });
}

/** Replaces the whole catalogue atomically, keeping the order of `products`. */
export async function replaceProducts(database: Sequelize, products: Product[]): Promise<void> {
  await database.transaction(async (transaction) => {
    await acquireLock(database, 'products', transaction);
    await ProductModel.destroy({ where: {}, transaction });
    await ProductModel.bulkCreate(
      products.map((product, sortIndex) => ({ ...product, sortIndex })),
      { transaction, returning: false },
    );
  });
}
