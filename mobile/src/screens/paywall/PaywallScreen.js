// Offers Premium. The route parameter `trigger` is "drinks", "scans", "picks" or "settings".
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Notice,
  Row,
  RowGroup,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  StackHeader,
} from '../../components/ui';
import OfferCard from './OfferCard';
import PaywallReason from './PaywallReason';
import usePaywallState from './usePaywallState';

const BENEFIT_ICONS = {
  drinks: 'infinite-outline',
  scans: 'scan-outline',
  picks: 'sparkles-outline',
};

export default function PaywallScreen({ navigation, route }) {
  const { trigger } = route.params;
  const { t } = useTranslation();
  const { buyPremium, isBusy, offerState, outcome, reloadOffer, restorePurchase } =
    usePaywallState(trigger);

  return (
    <Screen>
      <StackHeader isModal title={t('premium.name')} />
      <ScreenScrollView gap="lg">
        <PaywallReason trigger={trigger} />
        <RowGroup>
          {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
            <Row key={benefit} icon={icon} label={t(`premium.benefits.${benefit}`)} />
          ))}
        </RowGroup>
        <OfferCard offerState={offerState} onRetry={reloadOffer} />
        <ButtonRow>
          {['privacy', 'terms'].map((documentName) => (
            <Button
              key={documentName}
              isSmall
              variant="plain"
              label={t(`legal.${documentName}.title`)}
              onPress={() => navigation.navigate('Legal', { documentName })}
            />
          ))}
        </ButtonRow>
      </ScreenScrollView>
      <ScreenFooter>
        {outcome && !isBusy && (
          <Notice isError={outcome === 'error'} title={t(`purchaseOutcomes.${outcome}`)} />
        )}
        <Button
          label={
            offerState.offer
              ? t('premium.subscribeFor', { price: offerState.offer.displayPrice })
              : t('premium.subscribe')
          }
          disabled={!offerState.offer}
          isBusy={isBusy}
          onPress={buyPremium}
        />
        <Button isSmall variant="plain" label={t('premium.restore')} onPress={restorePurchase} />
      </ScreenFooter>
    </Screen>
  );
}
