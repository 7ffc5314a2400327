// Imports the previewed file: whole, or as much of it as the free plan holds.
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar, ScreenFooter } from '../../components/ui';
import useAsyncAction from '../../hooks/useAsyncAction';
import usePaywall from '../../hooks/usePaywall';
import { commitImport } from '../../store/thunks/importExport';

export default function ImportButtons({ transfer, canImport, isOverLimit }) {
  const { t } = useTranslation();
  const { dispatchWithinDrinkLimit, showPaywall } = usePaywall();
  const { preview, progress, savePreview } = transfer;
  const isUpdating = progress !== null;

  const importRows = (options) =>
    savePreview(() => dispatchWithinDrinkLimit(commitImport(preview, options)));

  const [subscribeAndImport] = useAsyncAction(async () => {
    if (await showPaywall('drinks')) await importRows();
  });

  return (
    <ScreenFooter>
      {isUpdating && <ProgressBar {...progress} />}
      <Button
        label={isOverLimit ? t('import.submitNewest') : t('import.submit')}
        disabled={isUpdating || !canImport}
        onPress={() => importRows({ keepsNewestOnly: isOverLimit })}
      />
      {isOverLimit && (
        <Button
          variant="plain"
          label={t('premium.get')}
          disabled={isUpdating}
          onPress={subscribeAndImport}
        />
      )}
    </ScreenFooter>
  );
}
