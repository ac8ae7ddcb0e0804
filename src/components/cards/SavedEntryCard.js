import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { Row } from '../layout/Row';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Badge } from './Badge';
import { Card } from './Card';
import { ListRow } from './ListRow';

/**
 * A saved card or address. `makeDefault` and `removal` are results of useAction that take `entryId`.
 */
export function SavedEntryCard({
  entryId,
  isDefault,
  makeDefault,
  removal,
  removalTitle,
  onEdit,
  ...rowProps
}) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card role="group" aria-label={rowProps.title}>
      <ListRow detail={isDefault && <Badge tone="primary" label={t('default')} />} {...rowProps} />
      <Row isWrapping>
        {!isDefault && (
          <Button
            variant="tinted"
            isCompact
            isFlexible
            label={t('makeDefault')}
            isLoading={makeDefault.isPending}
            onPress={() => makeDefault.run(entryId)}
          />
        )}
        {onEdit && (
          <Button variant="neutral" isCompact isFlexible label={t('edit')} onPress={onEdit} />
        )}
        <Button
          variant="neutral"
          isCompact
          isFlexible
          label={t('remove')}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      {isConfirming && (
        <ConfirmSheet
          title={removalTitle}
          message={rowProps.title}
          confirmLabel={t('remove')}
          isDestructive
          isPending={removal.isPending}
          error={removal.error}
          onConfirm={() => removal.run(entryId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
