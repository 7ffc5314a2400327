// The plan, what is left of the free allowance, and the subscription's actions.
import { FREE_DRINK_LIMIT } from '@aftersip/common/limits';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Row, RowGroup, showToast } from '../../components/ui';
import useAsyncAction from '../../hooks/useAsyncAction';
import useCurrentTime from '../../hooks/useCurrentTime';
import usePaywall from '../../hooks/usePaywall';
import usePurchase from '../../hooks/usePurchase';
import useServices from '../../hooks/useServices';
import { useFormatters } from '../../i18n/FormattersContext';
import { getLocalDay } from '../../lib/dates';
import {
  selectEntitlement,
  selectHasPremium,
  selectRemainingUses,
} from '../../store/selectors/device';
import { selectDrinks } from '../../store/selectors/diary';

function FreePlanRow({ now }) {
  const { t } = useTranslation();
  const drinkCount = useSelector(selectDrinks).length;
  const scansLeft = useSelector((state) => selectRemainingUses(state, 'scans', now));
  const picksLeft = useSelector((state) => selectRemainingUses(state, 'picks', now));
  const lines = [
    t('allowance.drinks', { used: drinkCount, limit: FREE_DRINK_LIMIT }),
    scansLeft !== null && t('allowance.scans', { count: scansLeft }),
    picksLeft !== null && t('allowance.picks', { count: picksLeft }),
  ];
  return (
    <Row
      icon="leaf-outline"
      label={t('premium.freePlan')}
      hint={lines.filter(Boolean).join('\n')}
    />
  );
}

function PremiumPlanRow() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { expiresAt } = useSelector(selectEntitlement);
  const hint = t('premium.activeUntil', { date: formatDate(getLocalDay(expiresAt)) });
  return <Row icon="diamond-outline" label={t('premium.name')} hint={hint} />;
}

export default function SubscriptionGroup() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { showPaywall } = usePaywall();
  const now = useCurrentTime();
  const hasPremium = useSelector((state) => selectHasPremium(state, now));
  const { isBusy, restorePurchase } = usePurchase((outcome) =>
    showToast(t(`purchaseOutcomes.${outcome}`), outcome === 'success' ? 'success' : 'error'),
  );
  const [manageSubscription] = useAsyncAction(billing.openSubscriptionSettings, {
    errorKey: 'premium.storeUnavailable',
  });

  return (
    <RowGroup title={t('premium.subscription')}>
      {hasPremium ? <PremiumPlanRow /> : <FreePlanRow now={now} />}
      {hasPremium ? (
        <Row icon="card-outline" label={t('premium.manage')} onPress={manageSubscription} />
      ) : (
        <Row
          icon="diamond-outline"
          label={t('premium.get')}
          onPress={() => showPaywall('settings')}
        />
      )}
      <Row
        icon="refresh-outline"
        label={t('premium.restore')}
        trailing={null}
        disabled={isBusy}
        onPress={restorePurchase}
      />
    </RowGroup>
  );
}
