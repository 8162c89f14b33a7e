export const TRADEMARK_NOTICE =
  'Kinscale is an independent app. It isn’t made, endorsed or supported by Xiaomi. Xiaomi and Mi are trademarks of their owner.';
