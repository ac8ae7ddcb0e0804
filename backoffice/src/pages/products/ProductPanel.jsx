// Creates or changes a product.
import { Checkbox, Divider } from '@mantine/core';
import { MAX_PRODUCT_OPTIONS, PRODUCT_LINES, productEditSchema } from '@showcart/domain';
import { toMerged } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import {
  FieldRow,
  FormPanel,
  ListField,
  NumberField,
  SelectField,
  TextField,
  WonField,
} from '../../components/index.js';
import { useActionForm } from '../../hooks/useActionForm.js';
import { useCategoryOptions } from '../../hooks/useCatalogue.js';
import { ImagesField } from './ImagesField.jsx';

function createOptionValues(option = {}) {
  const translations = { ko: { label: '' } };
  return toMerged(
    { id: createId(), label: '', translations, extraPrice: 0, initialStock: 0 },
    option,
  );
}

function createProductValues({ options = [], ...product }) {
  const defaults = {
    id: createId(),
    revision: 0,
    code: '',
    name: '',
    description: '',
    translations: { ko: { name: '', description: '' } },
    line: 'broadcast',
    categoryId: null,
    basePrice: null,
    images: [],
    options: options.map(createOptionValues),
    initialStock: 0,
    isEnded: product.status === 'ended',
  };
  return toMerged(defaults, product);
}

function OptionsField({ form, storedOptions }) {
  const { t } = useTranslation('products');
  return (
    <ListField
      form={form}
      name="options"
      title={t('options.title')}
      hint={t('options.hint')}
      addLabel={t('options.add')}
      maxCount={MAX_PRODUCT_OPTIONS}
      createItem={createOptionValues}
    >
      {(path, option) => (
        <FieldRow>
          <TextField form={form} name={`${path}.label`} label={t('options.label')} />
          <TextField
            form={form}
            name={`${path}.translations.ko.label`}
            label={t('options.koreanLabel')}
          />
          <WonField form={form} name={`${path}.extraPrice`} label={t('options.extraPrice')} />
          {!storedOptions.some(({ id }) => id === option.id) && (
            <NumberField
              form={form}
              name={`${path}.initialStock`}
              label={t('fields.initialStock')}
            />
          )}
        </FieldRow>
      )}
    </ListField>
  );
}

/** `product` is a stored product, or an empty object for a new one. */
export function ProductPanel({ product, onClose }) {
  const { t } = useTranslation('products');
  const categoryOptions = useCategoryOptions();
  const panel = useActionForm({
    actionName: 'saveProduct',
    schema: productEditSchema,
    createValues: () => createProductValues(product),
    onClose,
  });
  const { form } = panel;
  const [isUploading, setIsUploading] = useState(false);
  const hasOwnStock = product.options?.length === 0;
  const lineOptions = PRODUCT_LINES.map((value) => ({ value, label: t(`labels.${value}`) }));
  return (
    <FormPanel
      {...panel}
      size={680}
      isSubmitDisabled={isUploading}
      title={product.id ? t('edit') : t('new')}
    >
      <FieldRow>
        <TextField form={form} name="name" label={t('fields.name')} data-autofocus />
        <TextField form={form} name="translations.ko.name" label={t('fields.koreanName')} />
        <TextField
          form={form}
          name="description"
          label={t('fields.description')}
          isMultiline
          rows={4}
        />
        <TextField
          form={form}
          name="translations.ko.description"
          label={t('fields.koreanDescription')}
          isMultiline
          rows={4}
        />
        <SelectField
          form={form}
          name="categoryId"
          label={t('fields.category')}
          data={categoryOptions}
          nothingFoundMessage={t('categories.none')}
        />
        <SelectField form={form} name="line" label={t('fields.line')} data={lineOptions} />
        <TextField
          form={form}
          name="code"
          label={t('fields.code')}
          description={t('fields.codeHint')}
        />
        <WonField form={form} name="basePrice" label={t('fields.basePrice')} />
        {!hasOwnStock && form.values.options.length === 0 && (
          <NumberField
            form={form}
            name="initialStock"
            label={t('fields.initialStock')}
            description={t('fields.initialStockHint')}
          />
        )}
      </FieldRow>
      <Divider />
      <ImagesField form={form} onBusyChange={setIsUploading} />
      <Divider />
      <OptionsField form={form} storedOptions={product.options ?? []} />
      <Divider />
      <Checkbox
        label={t('labels.ended')}
        description={t('fields.endedHint')}
        checked={form.values.isEnded}
        onChange={(event) => form.setFieldValue('isEnded', event.target.checked)}
      />
    </FormPanel>
  );
}
