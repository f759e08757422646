import { useMutation, useQuery } from '@tanstack/react-query';
import { Fragment } from 'react';

import Button from '../../../components/Button.jsx';
import FieldRow from '../../../components/FieldRow.jsx';
import Notice from '../../../components/Notice.jsx';
import { useServices } from '../../../contexts/ServicesContext.jsx';
import { useLayout } from '../../../hooks/useLayout.js';

const NOTICES_BY_STATUS = {
  pending: {
    tone: 'info',
    message: 'Your purchase is waiting for approval. Once it’s approved, tap Restore purchase.',
  },
  cancelled: { tone: 'neutral', message: 'The purchase was cancelled. You weren’t charged.' },
  failed: {
    tone: 'danger',
    message: 'That didn’t go through. Check your connection and try again.',
  },
  notFound: { tone: 'neutral', message: 'No earlier purchase was found for this store account.' },
  unavailable: {
    tone: 'warning',
    message: 'Purchases aren’t available in this version of Stayline.',
  },
};

/** Buy and Restore. Calls `onPurchased(productId)` when the store confirms either. */
export default function PurchaseControls({ onPurchased }) {
  const { billing } = useServices();
  const ButtonLayout = useLayout().isPhoneLandscape ? FieldRow : Fragment;
  const productQuery = useQuery({
    queryKey: ['premiumProduct'],
    queryFn: () => billing.getProduct(),
    networkMode: 'always',
    retry: false,
  });
  const transaction = useMutation({
    mutationFn: (operation) => billing[operation](),
    networkMode: 'always',
    onSuccess({ status, productId }) {
      if (status === 'purchased') {
        onPurchased(productId);
      }
    },
  });

  const product = productQuery.data;
  const transactionStatus = transaction.isError ? 'failed' : transaction.data?.status;
  const isDisabled = product === null || transaction.isPending;

  return (
    <>
      <Notice
        isAlert
        {...NOTICES_BY_STATUS[product === null ? 'unavailable' : transactionStatus]}
      />
      <ButtonLayout>
        <Button
          label={product ? `Buy for ${product.priceText}` : 'Buy'}
          disabled={isDisabled}
          isLoading={
            productQuery.isPending || (transaction.isPending && transaction.variables === 'buy')
          }
          onPress={() => transaction.mutate('buy')}
        />
        <Button
          variant="text"
          label="Restore purchase"
          disabled={isDisabled}
          isLoading={transaction.isPending && transaction.variables === 'restore'}
          onPress={() => transaction.mutate('restore')}
        />
      </ButtonLayout>
    </>
  );
}
