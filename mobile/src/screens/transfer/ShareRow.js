// A row that writes a file for the share sheet, and shows its progress meanwhile.
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Icon, Row } from '../../components/ui';
import useAsyncAction from '../../hooks/useAsyncAction';
import { useFormatters } from '../../i18n/FormattersContext';

/** `buildThunk(onProgress)` returns the thunk that writes and shares the file. */
export default function ShareRow({ buildThunk, ...rowProps }) {
  const dispatch = useDispatch();
  const { formatPercent } = useFormatters();
  const [percent, setPercent] = useState(0);
  const [shareFile, isSharing] = useAsyncAction(() => {
    setPercent(0);
    return dispatch(buildThunk((fraction) => setPercent(Math.round(fraction * 100))));
  });
  return (
    <Row
      aria-busy={isSharing}
      value={isSharing && formatPercent(percent)}
      trailing={!isSharing && <Icon name="share-outline" size="sm" />}
      onPress={shareFile}
      {...rowProps}
    />
  );
}
