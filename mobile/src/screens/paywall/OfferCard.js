// The store's price and the renewal terms, while loading, failed or ready.
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Skeleton, Text } from '../../components/ui';
import { spacing } from '../../theme';

export default function OfferCard({ offerState: { offer, hasFailed }, onRetry }) {
  const { t } = useTranslation();
  if (hasFailed) {
    return (
      <Notice isError title={t('premium.storeUnavailable')}>
        <Button isSmall variant="secondary" label={t('common.retry')} onPress={onRetry} />
      </Notice>
    );
  }
  return (
    <Card>
      {offer ? (
        <Text variant="heading">{t('premium.monthlyPrice', { price: offer.displayPrice })}</Text>
      ) : (
        <Skeleton width="60%" height={spacing.xl} />
      )}
      <Text variant="detail" color="secondaryInk">
        {t('premium.renewalTerms')}
      </Text>
    </Card>
  );
}
