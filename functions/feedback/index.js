import { object } from 'yup';
import {
  idField,
  inquiryRequestSchema,
  mediaUploadSchema,
  mediaUrlsSchema,
  reviewRequestSchema,
} from '../domain/index.js';
import { deleteExpiredUploads } from './deleteUploads.js';
import { createInquiry } from './inquiries.js';
import { createReview, deleteReview } from './reviews.js';
import { createMediaUpload, signMediaUrls } from './uploads.js';

export const callables = {
  createReview: { access: 'shopper', schema: reviewRequestSchema, handle: createReview },
  deleteReview: { access: 'shopper', schema: object({ reviewId: idField }), handle: deleteReview },
  createInquiry: { access: 'shopper', schema: inquiryRequestSchema, handle: createInquiry },
  createMediaUpload: { access: 'shopper', schema: mediaUploadSchema, handle: createMediaUpload },
  signMediaUrls: { access: 'signedIn', schema: mediaUrlsSchema, handle: signMediaUrls },
};

export const jobs = {
  deleteExpiredUploads: {
    schedule: '20 * * * *',
    options: { timeoutSeconds: 540 },
    run: deleteExpiredUploads,
  },
};
