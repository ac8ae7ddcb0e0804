// A product's images: uploaded where a media store is configured, or given by address.
import {
  ActionIcon,
  Button,
  FileButton,
  Group,
  Stack,
  Text,
  TextInput,
  Title,
} from '@mantine/core';
import { MAX_PRODUCT_IMAGES, productEditSchema } from '@showcart/domain';
import { uniq, without } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudUploadOutline, IoStar, IoStarOutline, IoTrashOutline } from 'react-icons/io5';
import { ListError, Thumbnail } from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useServerStatus } from '../../hooks/useServerStatus.js';
import { useServices } from '../../hooks/useServices.js';
import { uploadProductImage } from '../../services/productImages.js';

function AddressInput({ onAdd }) {
  const { t } = useTranslation('products');
  const [address, setAddress] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function addAddress(event) {
    event.preventDefault();
    if (address === '') return setIsInvalid(false);
    const isValid = productEditSchema.fields.images.isValidSync([address]);
    setIsInvalid(!isValid);
    if (!isValid) return;
    onAdd(address.trim());
    setAddress('');
  }

  return (
    <>
      <TextInput
        type="url"
        flex="1 1 200px"
        aria-label={t('images.address')}
        placeholder={t('images.address')}
        value={address}
        error={isInvalid && t('validation:url')}
        onChange={(event) => setAddress(event.target.value)}
        onBlur={addAddress}
        onKeyDown={(event) => event.key === 'Enter' && addAddress(event)}
      />
      <Button variant="light" size="sm" onClick={addAddress}>
        {t('images.add')}
      </Button>
    </>
  );
}

function UploadButton({ onAdd, onBusyChange }) {
  const { t } = useTranslation('products');
  const { runOperatorAction } = useServices();
  const resetRef = useRef(null);
  const upload = useAction(async (files) => {
    for (const file of files) onAdd(await uploadProductImage(runOperatorAction, file));
  });

  async function uploadFiles(files) {
    resetRef.current();
    onBusyChange(true);
    await upload.run(files);
    onBusyChange(false);
  }

  return (
    <FileButton
      multiple
      accept="image/jpeg,image/png,image/webp"
      resetRef={resetRef}
      onChange={uploadFiles}
    >
      {(buttonProps) => (
        <Button
          variant="light"
          size="sm"
          leftSection={<IoCloudUploadOutline size={18} aria-hidden />}
          loading={upload.isPending}
          {...buttonProps}
        >
          {t('images.upload')}
        </Button>
      )}
    </FileButton>
  );
}

export function ImagesField({ form, onBusyChange }) {
  const { t } = useTranslation('products');
  const { isMediaEnabled } = useServerStatus();
  const { images } = form.values;
  // An upload finishes later, so it must extend the list as it is by then.
  const addImage = (url) =>
    form.setValues((values) => ({ ...values, images: uniq([...values.images, url]) }));
  return (
    <Stack gap={8}>
      <div>
        <Title order={3}>{t('images.title')}</Title>
        <Text size="xs" c="dimmed">
          {t('images.hint', { max: MAX_PRODUCT_IMAGES })}
        </Text>
      </div>
      <Group gap={8}>
        {images.map((url, index) => (
          <div key={url}>
            <Thumbnail url={url} size={88} radius="md" />
            <Group gap={0}>
              <ActionIcon
                aria-label={t('images.makeCover', { number: index + 1 })}
                aria-pressed={index === 0}
                onClick={() => form.setFieldValue('images', uniq([url, ...images]))}
              >
                {index === 0 ? <IoStar size={18} /> : <IoStarOutline size={18} />}
              </ActionIcon>
              <ActionIcon
                color="neutral"
                aria-label={t('images.remove', { number: index + 1 })}
                onClick={() => form.setFieldValue('images', without(images, url))}
              >
                <IoTrashOutline size={18} />
              </ActionIcon>
            </Group>
          </div>
        ))}
      </Group>
      {images.length < MAX_PRODUCT_IMAGES && (
        <Group gap={8} align="flex-start">
          <AddressInput onAdd={addImage} />
          {isMediaEnabled && <UploadButton onAdd={addImage} onBusyChange={onBusyChange} />}
        </Group>
      )}
      <ListError form={form} name="images" />
    </Stack>
  );
}
