// The review, inquiry and answer forms, and the inputs of their callables.
import { array, boolean, number, object, string } from 'yup';
import { createIntegerField, createTextField, idField, optionalIdField } from '../common/fields.js';
import { BYTES_PER_MEGABYTE, MEDIA_LIMITS, PRODUCT_IMAGE_EXTENSIONS } from './media.js';
import { RATINGS } from './reviews.js';

export const MIN_POST_LENGTH = 10;
export const MAX_POST_LENGTH = 1000;
const MAX_ANSWER_LENGTH = 2000;

const MAX_MEDIA_URL_LENGTH = 500;

const postTextField = createTextField(MIN_POST_LENGTH, MAX_POST_LENGTH);

const mediaUrlsField = array(string().max(MAX_MEDIA_URL_LENGTH).required())
  .max(MEDIA_LIMITS.photo.maxCount + MEDIA_LIMITS.video.maxCount)
  .default([]);

export const reviewFormSchema = object({
  rating: number().oneOf(RATINGS, 'validation:invalid').required('feedback:ratingRequired'),
  text: postTextField,
});

export const reviewRequestSchema = reviewFormSchema.shape({
  orderId: idField,
  productId: idField,
  optionId: optionalIdField,
  mediaUrls: mediaUrlsField,
});

export const reviewVisibilitySchema = object({ reviewId: idField, isHidden: boolean().required() });

export const inquiryFormSchema = object({ text: postTextField });

export const inquiryRequestSchema = inquiryFormSchema.shape({
  draftId: idField,
  productId: idField,
  orderId: optionalIdField,
  mediaUrls: mediaUrlsField,
});

export const answerFormSchema = object({ answer: createTextField(1, MAX_ANSWER_LENGTH) });

export const answerRequestSchema = answerFormSchema.shape({
  inquiryId: idField,
  revision: createIntegerField(1, Number.MAX_SAFE_INTEGER),
});

export const mediaUploadSchema = object({
  contentType: string().required(),
  size: createIntegerField(1, Number.MAX_SAFE_INTEGER),
  durationMs: number().min(0).nullable().default(null),
});

export const mediaUrlsSchema = object({ mediaUrls: mediaUrlsField });

export const productImageUploadSchema = object({
  contentType: string().oneOf(Array.from(PRODUCT_IMAGE_EXTENSIONS.keys())).required(),
  size: createIntegerField(1, MEDIA_LIMITS.photo.maxMegabytes * BYTES_PER_MEGABYTE),
});
