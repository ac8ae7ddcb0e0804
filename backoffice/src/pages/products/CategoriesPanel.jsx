// Edits the list of categories that the app shows.
import { categoriesEditSchema, MAX_CATEGORIES } from '@showcart/domain';
import { toMerged } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import {
  IoBed,
  IoBicycle,
  IoCamera,
  IoDiamond,
  IoFitness,
  IoFootsteps,
  IoHappy,
  IoLaptop,
  IoLeaf,
  IoPaw,
  IoPricetag,
  IoRestaurant,
  IoShirt,
  IoSparkles,
} from 'react-icons/io5';
import { v4 as createId } from 'uuid';
import { FormPanel, ListField, SelectField, TextField } from '../../components/index.js';
import { useActionForm } from '../../hooks/useActionForm.js';

// The keys are the Ionicons names that the app renders.
const ICONS = {
  pricetag: <IoPricetag />,
  bed: <IoBed />,
  leaf: <IoLeaf />,
  laptop: <IoLaptop />,
  camera: <IoCamera />,
  bicycle: <IoBicycle />,
  footsteps: <IoFootsteps />,
  shirt: <IoShirt />,
  sparkles: <IoSparkles />,
  diamond: <IoDiamond />,
  restaurant: <IoRestaurant />,
  fitness: <IoFitness />,
  happy: <IoHappy />,
  paw: <IoPaw />,
};

function createCategoryValues(category = {}) {
  return toMerged(
    { id: createId(), name: '', translations: { ko: { name: '' } }, icon: 'pricetag' },
    category,
  );
}

/** `categories` is the stored document, or null in an empty shop. */
export function CategoriesPanel({ categories, onClose }) {
  const { t } = useTranslation('products');
  const { revision = 0, items = [] } = categories ?? {};
  const panel = useActionForm({
    actionName: 'saveCategories',
    schema: categoriesEditSchema,
    createValues: () => ({ revision, items: items.map(createCategoryValues) }),
    onClose,
  });
  const { form } = panel;
  const iconOptions = Object.keys(ICONS).map((value) => ({ value, label: t(`icons.${value}`) }));
  return (
    <FormPanel {...panel} size={720} title={t('categories.edit')}>
      <ListField
        form={form}
        name="items"
        title={t('categories.title')}
        hint={t('categories.hint')}
        addLabel={t('categories.add')}
        maxCount={MAX_CATEGORIES}
        createItem={createCategoryValues}
      >
        {(path, category) => (
          <>
            <TextField form={form} name={`${path}.name`} label={t('fields.name')} flex={1} />
            <TextField
              form={form}
              name={`${path}.translations.ko.name`}
              label={t('fields.koreanName')}
              flex={1}
            />
            <SelectField
              form={form}
              name={`${path}.icon`}
              label={t('categories.icon')}
              data={iconOptions}
              leftSection={ICONS[category.icon]}
              flex={1}
            />
          </>
        )}
      </ListField>
    </FormPanel>
  );
}
