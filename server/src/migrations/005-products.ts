export const productsSql = `
  CREATE TABLE products (
    id text PRIMARY KEY,
    sort_index integer NOT NULL,
    title text NOT NULL,
    price_text text NOT NULL,
    image_url text NOT NULL,
    shop_url text NOT NULL
  );
`;
