// The shopper's control over what recommendations use.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, GroupLabel, ListRow } from '@/components';
import { useAction } from '@/hooks/useAction';
import { useBrowsingHistory } from '@/hooks/useBrowsingHistory';
import { showToast } from '@/services/toast';
import { ClearHistorySheet } from './ClearHistorySheet';

export function HistoryControls() {
  const { t } = useTranslation('recommendations');
  const { history, updateHistory } = useBrowsingHistory();
  const [isConfirming, setIsConfirming] = useState(false);
  const hiddenCount = history.hiddenProductIds.length;

  const restoreHiddenProducts = useAction(async () => {
    await updateHistory((latestHistory) => ({ ...latestHistory, hiddenProductIds: [] }));
    showToast(t('hidden.restored'));
  });

  return (
    <>
      <GroupLabel title={t('history.title')} />
      <Card isList>
        {hiddenCount > 0 && (
          <ListRow
            icon="eye-outline"
            title={t('hidden.restore')}
            subtitle={t('hidden.count', { count: hiddenCount })}
            onPress={restoreHiddenProducts.run}
          />
        )}
        <ListRow
          icon="trash-outline"
          title={t('history.clear')}
          subtitle={t('history.clearHint')}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && <ClearHistorySheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
