// Adds, changes or removes one slot.
import { Button, Divider, Group } from '@mantine/core';
import { useDebouncedValue, useDisclosure } from '@mantine/hooks';
import { getSlotState, MAX_SLOT_COMPANIONS, slotEditSchema } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import { getProductSource, useFormat } from '../../appModules.js';
import {
  ConfirmDialog,
  DateTimeField,
  FieldRow,
  FormPanel,
  ListField,
  Notice,
  ProductField,
  TextField,
  WarningList,
  WonField,
} from '../../components/index.js';
import { useOperatorAction } from '../../hooks/useAction.js';
import { useActionForm } from '../../hooks/useActionForm.js';
import { useLiveQuery } from '../../hooks/useSourceQuery.js';
import { listOfferWarnings, listPeriodWarnings } from './slotWarnings.js';

const PRICE_WARNING_DELAY_MS = 800;

function createOffer(offer) {
  return { id: createId(), productId: null, livePrice: null, ...offer };
}

function createSlotValues({ companions = [], videoUrl, ...slot }) {
  return {
    revision: 0,
    ...createOffer(slot),
    companions: companions.map(createOffer),
    videoUrl: videoUrl ?? '',
  };
}

function OfferFields({ form, pathPrefix = '', offer: { productId, livePrice } }) {
  const { t } = useTranslation('schedule');
  const { formatWon } = useFormat();
  const { data: product } = useLiveQuery(productId && getProductSource(productId));
  // A price is implausibly low until its last digits are typed.
  const [settledPrice] = useDebouncedValue(livePrice, PRICE_WARNING_DELAY_MS);

  function describePrice({ basePrice }) {
    const price = formatWon(basePrice);
    if (!livePrice || livePrice > basePrice) return t('slot.regularPrice', { price });
    return t('slot.percentOff', {
      price,
      percent: Math.floor(((basePrice - livePrice) * 100) / basePrice),
    });
  }

  return (
    <Group align="flex-start" gap={12} flex={1}>
      <ProductField
        form={form}
        name={`${pathPrefix}productId`}
        label={t('slot.product')}
        flex="3 1 200px"
      />
      <WonField
        form={form}
        name={`${pathPrefix}livePrice`}
        label={t('slot.livePrice')}
        description={product && describePrice(product)}
        flex="2 1 140px"
      />
      {product && (
        <WarningList warnings={listOfferWarnings({ livePrice: settledPrice }, product)} />
      )}
    </Group>
  );
}

/** `slot` is a published slot, or only `{ startAt, endAt }` for a new one. */
export function SlotPanel({ slot, now, onClose }) {
  const { t } = useTranslation('schedule');
  const [isRemoving, removal] = useDisclosure();
  const panel = useActionForm({
    actionName: 'saveSlot',
    schema: slotEditSchema,
    createValues: () => createSlotValues(slot),
    onClose,
  });
  const removeAction = useOperatorAction('removeSlot', {
    successMessage: t('remove.done'),
    onSuccess: onClose,
    isErrorInline: true,
  });
  const { form } = panel;
  const liveNotice = slot.id && getSlotState(slot, now) === 'live' && (
    <Notice tone="warning">{t('slot.liveNotice')}</Notice>
  );

  const removeButton = (
    <Button variant="subtle" color="error" onClick={removal.open}>
      {t('remove.label')}
    </Button>
  );
  return (
    <FormPanel
      {...panel}
      size={620}
      title={slot.id ? t('slot.edit') : t('slot.new')}
      secondaryAction={slot.id && removeButton}
    >
      {liveNotice}
      <OfferFields form={form} offer={form.values} />
      <FieldRow>
        <DateTimeField
          form={form}
          name="startAt"
          label={t('slot.start')}
          description={t('shell:koreaTime')}
        />
        <DateTimeField form={form} name="endAt" label={t('slot.end')} />
      </FieldRow>
      <WarningList warnings={listPeriodWarnings(form.values, now)} />
      <TextField
        form={form}
        name="videoUrl"
        type="url"
        label={t('slot.video')}
        description={t('slot.videoHint')}
      />
      <Divider />
      <ListField
        form={form}
        name="companions"
        title={t('slot.companions')}
        hint={t('slot.companionsHint')}
        addLabel={t('slot.addCompanion')}
        maxCount={MAX_SLOT_COMPANIONS}
        createItem={createOffer}
      >
        {(path, offer) => <OfferFields form={form} pathPrefix={`${path}.`} offer={offer} />}
      </ListField>
      {isRemoving && (
        <ConfirmDialog
          title={t('remove.title')}
          message={t('remove.message')}
          confirmLabel={t('common:remove')}
          action={removeAction}
          onConfirm={() => removeAction.run({ id: slot.id, revision: slot.revision })}
          onClose={removal.close}
        >
          {liveNotice}
        </ConfirmDialog>
      )}
    </FormPanel>
  );
}
