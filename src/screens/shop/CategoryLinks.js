import { Card, ListRow } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { openTab } from '@/navigation/navigationRef';

/** Rows that open the Shop tab on one of `categories`. */
export function CategoryLinks({ categories }) {
  const { localizeField } = useFormat();
  if (categories.length === 0) return null;
  return (
    <Card isList>
      {categories.map((category) => (
        <ListRow
          key={category.id}
          icon={category.icon}
          title={localizeField(category, 'name')}
          onPress={() => openTab('Shop', { categoryId: category.id })}
        />
      ))}
    </Card>
  );
}
