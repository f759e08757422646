/** No billing library is linked, so there is no store to query and every purchase is unavailable. */
export const billing = {
  getProduct: async () => null,
  buy: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
};
