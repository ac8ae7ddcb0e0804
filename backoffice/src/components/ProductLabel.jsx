import { Avatar, Group, Text } from '@mantine/core';
import { IoImageOutline } from 'react-icons/io5';
import { useFormat } from '../appModules.js';

export function Thumbnail({ url, size = 44, ...avatarProps }) {
  return (
    <Avatar src={url} alt="" size={size} radius="sm" color="primary" {...avatarProps}>
      <IoImageOutline size={20} aria-hidden />
    </Avatar>
  );
}

/** A product, or its summary, as a picture and a name with `detail` below. */
export function ProductLabel({ product, detail, imageVisibleFrom }) {
  const { localizeField } = useFormat();
  return (
    <Group gap={12} wrap="nowrap">
      <Thumbnail url={product.images[0]} visibleFrom={imageVisibleFrom} />
      <div>
        <Text size="sm" fw={600} lineClamp={2}>
          {localizeField(product, 'name')}
        </Text>
        <Text size="xs" c="dimmed">
          {detail}
        </Text>
      </div>
    </Group>
  );
}
