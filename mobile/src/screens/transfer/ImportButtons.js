// Imports the previewed file: whole, or as far as `capacity` new drinks allow.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ScreenFooter } from '../../components/ui';
import useAsyncAction from '../../hooks/useAsyncAction';
import usePaywall from '../../hooks/usePaywall';
import { keepNewestDrinks } from '../../lib/import/keepNewestDrinks';
import { commitImport } from '../../store/thunks/importExport';
import { hasAdditions } from './AdditionCounts';

export default function ImportButtons({ transfer: { preview, savePreview }, capacity }) {
  const { t } = useTranslation();
  const { dispatchWithinDrinkLimit, showPaywall } = usePaywall();
  const { additions } = preview;
  const isOverLimit = additions.drinks.length > capacity;
  const canImport = useMemo(
    () => hasAdditions(keepNewestDrinks(additions, capacity)),
    [additions, capacity],
  );

  const importRows = (options) =>
    savePreview(() => dispatchWithinDrinkLimit(commitImport(preview, options)));

  const [subscribeAndImport] = useAsyncAction(async () => {
    if (await showPaywall('drinks')) await importRows();
  });

  return (
    <ScreenFooter>
      <Button
        label={isOverLimit ? t('import.submitNewest') : t('import.submit')}
        disabled={!canImport}
        onPress={() => importRows({ keepsNewestOnly: isOverLimit })}
      />
      {isOverLimit && (
        <Button variant="plain" label={t('premium.get')} onPress={subscribeAndImport} />
      )}
    </ScreenFooter>
  );
}
