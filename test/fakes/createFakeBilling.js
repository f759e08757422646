const PREMIUM_PRODUCT = { productId: 'stayline_premium', priceText: '€29.99' };

/** Billing that resolves with `buyStatus` or `restoreStatus` after `delayMs`. */
export function createFakeBilling({
  product = PREMIUM_PRODUCT,
  buyStatus = 'purchased',
  restoreStatus = 'notFound',
  delayMs = 0,
} = {}) {
  async function resolveResult(status) {
    if (billing.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, billing.delayMs));
    return status === 'purchased' ? { status, productId: PREMIUM_PRODUCT.productId } : { status };
  }

  const billing = {
    product,
    buyStatus,
    restoreStatus,
    delayMs,
    getProduct: async () => billing.product,
    buy() {
      if (billing.buyStatus === 'purchased') billing.restoreStatus = 'purchased';
      return resolveResult(billing.buyStatus);
    },
    restore: () => resolveResult(billing.restoreStatus),
  };
  return billing;
}
