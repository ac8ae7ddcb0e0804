import { Anchor, Paper, Stack, Text } from '@mantine/core';
import { answerFormSchema } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useForm, useFormat } from '../../appModules.js';
import { FormPanel, ProductLabel, TextField } from '../../components/index.js';
import { useOperatorAction } from '../../hooks/useAction.js';
import classes from './feedback.module.css';
import { PostMedia } from './PostMedia.jsx';

/** `inquiry` is the copy read when the panel opened, so a colleague's answer makes saving fail. */
export function AnswerPanel({ inquiry, onClose }) {
  const { t } = useTranslation('feedback');
  const { formatDate } = useFormat();
  const action = useOperatorAction('answerInquiry', {
    successMessage: t('inquiries.sent'),
    isErrorInline: true,
    onSuccess: onClose,
  });
  const form = useForm({
    schema: answerFormSchema,
    initialValues: { answer: inquiry.answer ?? '' },
    onSubmit: ({ answer }) =>
      action.run({ inquiryId: inquiry.id, revision: inquiry.revision, answer }),
  });
  const orderLink = inquiry.orderId && (
    <Anchor component={Link} to={`/orders?order=${inquiry.orderId}`} target="_blank" inherit>
      {t('inquiries.orderNumber', { orderNumber: inquiry.orderNumber })}
    </Anchor>
  );
  return (
    <FormPanel
      title={t(`inquiries.${inquiry.status}.action`)}
      submitLabel={t('inquiries.send')}
      form={form}
      action={action}
      onClose={onClose}
    >
      <ProductLabel product={inquiry.product} detail={orderLink} />
      <Paper p={16} bg="var(--sc-background)">
        <Stack gap={8}>
          <Text size="xs" c="dimmed">
            {`${inquiry.authorName || t('shopper')} · ${formatDate(inquiry.createdAt, 'dateTime')}`}
          </Text>
          <Text className={classes.postText}>{inquiry.text}</Text>
          <PostMedia mediaUrls={inquiry.mediaUrls} isPrivate size={72} />
        </Stack>
      </Paper>
      <TextField
        form={form}
        name="answer"
        label={t('inquiries.answerLabel')}
        description={t('inquiries.answerHint')}
        isMultiline
        autosize
        minRows={7}
        data-autofocus
      />
    </FormPanel>
  );
}
