import {
  answerRequestSchema,
  productImageUploadSchema,
  reviewVisibilitySchema,
} from '../domain/index.js';
import { answerInquiry } from './inquiries.js';
import { setReviewHidden } from './reviews.js';
import { createProductImageUpload } from './uploads.js';

export const feedbackActions = {
  answerInquiry: { schema: answerRequestSchema, handle: answerInquiry },
  setReviewHidden: { schema: reviewVisibilitySchema, handle: setReviewHidden },
  createProductImageUpload: { schema: productImageUploadSchema, handle: createProductImageUpload },
};
