// Chooses a file from another app or a spreadsheet, previews it, and imports it.
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useServices from '../../hooks/useServices';
import { useFormatters } from '../../i18n/FormattersContext';
import { getRegionTag } from '../../lib/formatters';
import { buildImportLocale } from '../../lib/import/importLocale';
import { readTable } from '../../lib/import/readTable';
import { prepareImport } from '../../store/thunks/importExport';
import ImportPreview from './ImportPreview';
import TransferLayout from './TransferLayout';
import useFileTransfer from './useFileTransfer';

export default function ImportScreen() {
  const { i18n, t } = useTranslation();
  const dispatch = useDispatch();
  const { system } = useServices();
  const languageTags = [i18n.language, getRegionTag(system.getLocales()[0])];
  const locale = buildImportLocale(t, useFormatters(), languageTags);

  async function previewTable(table, overrides, onProgress) {
    return { table, ...(await dispatch(prepareImport(table, { locale, overrides, onProgress }))) };
  }

  // Reading and validating each fill half of the progress bar.
  async function buildPreview(file, onProgress) {
    const table = await readTable(file, locale, (fraction) => onProgress(fraction / 2));
    return previewTable(table, {}, (fraction) => onProgress((1 + fraction) / 2));
  }

  const transfer = useFileTransfer({ buildPreview, successMessage: t('import.done') });

  function changeAssumptions(assumptions) {
    const { table } = transfer.preview;
    transfer.replacePreview((onProgress) => previewTable(table, assumptions, onProgress));
  }

  const introduction = {
    icon: 'download-outline',
    title: t('import.introTitle'),
    message: t('import.introMessage'),
  };
  return (
    <TransferLayout title={t('import.title')} introduction={introduction} transfer={transfer}>
      <ImportPreview transfer={transfer} onAssumptionsChange={changeAssumptions} />
    </TransferLayout>
  );
}
