import { ErrorCode, ShopError } from '@showcart/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { readStoredValue } from '@/services/deviceStorage';
import { PRODUCT, USER_ID } from './support/documents';
import {
  BUYER_DOCUMENTS,
  DELIVERED_ORDER,
  REVIEW,
  REVIEW_ROUTE,
} from './support/feedbackDocuments';
import { advanceTime, renderApp } from './support/renderApp';

const PHOTO = { uri: 'file:///photo.jpg', contentType: 'image/jpeg', size: 1000, durationMs: null };
const VIDEO = {
  uri: 'file:///video.mp4',
  contentType: 'video/mp4',
  size: 1000,
  durationMs: 60_000,
};
const UPLOADED_URL = 'https://example.com/private/upload.jpg';

async function renderForm({
  files = [PHOTO],
  isGranted = true,
  upload,
  callables,
  ...options
} = {}) {
  const createReview = jest.fn(() => ({ reviewId: 'review' }));
  const mediaStore = { upload: upload ?? jest.fn(async () => UPLOADED_URL) };
  const mediaPicker = {
    requestPermission: jest.fn(async () => isGranted),
    pickFiles: async () => files,
    deleteFile: jest.fn(),
  };
  await renderApp({
    documents: BUYER_DOCUMENTS,
    userId: USER_ID,
    route: REVIEW_ROUTE,
    callables: {
      createReview,
      signMediaUrls: ({ mediaUrls }) => ({ signedUrls: mediaUrls }),
      ...callables,
    },
    adapters: { mediaPicker, mediaStore },
    ...options,
  });
  return { createReview, mediaPicker, mediaStore };
}

async function pressButton(label) {
  fireEvent.press(await screen.findByLabelText(label));
  await advanceTime(0);
}

async function fillReview() {
  await pressButton('4 stars');
  fireEvent.changeText(screen.getByLabelText('Your review'), REVIEW.text);
  await advanceTime(0);
}

function expectPostedWith(createReview, mediaUrls) {
  expect(createReview).toHaveBeenLastCalledWith(
    expect.objectContaining({ rating: 4, text: REVIEW.text, mediaUrls }),
  );
}

const failUpload = () => Promise.reject(new Error('Network request failed'));

test('an empty review shows what each field needs', async () => {
  const { createReview } = await renderForm();

  await pressButton('Post review');

  expect(screen.getByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
  expect(screen.getByText('Write at least 10 characters.')).toBeOnTheScreen();
  expect(createReview).not.toHaveBeenCalled();
});

test('permission is first asked for when its button is tapped', async () => {
  const { mediaPicker } = await renderForm();

  await pressButton('Take photo');

  expect(mediaPicker.requestPermission.mock.calls).toEqual([['camera']]);
});

test('with the camera refused, the text is posted alone', async () => {
  const { createReview } = await renderForm({ isGranted: false });
  await fillReview();
  await pressButton('Take photo');
  expect(screen.getByText(/^Camera access is off/)).toBeOnTheScreen();

  await pressButton('Post review');

  expectPostedWith(createReview, []);
});

test('a library video of 60 s is attached', async () => {
  await renderForm({ files: [VIDEO] });

  await pressButton('Library');

  expect(screen.getByText('Attached')).toBeOnTheScreen();
});

test('a library video of 61 s is refused with the limit', async () => {
  const { mediaStore } = await renderForm({ files: [{ ...VIDEO, durationMs: 61_000 }] });

  await pressButton('Library');

  expect(screen.getByText(/^A video can be up to 60 seconds/)).toBeOnTheScreen();
  expect(mediaStore.upload).not.toHaveBeenCalled();
});

test('of six photos, five are attached', async () => {
  await renderForm({
    files: Array.from({ length: 6 }, (_, index) => ({ ...PHOTO, uri: `file:///${index}.jpg` })),
  });

  await pressButton('Library');

  expect(screen.getAllByText('Attached')).toHaveLength(5);
  expect(screen.getByText(/^You can attach up to 5 photos/)).toBeOnTheScreen();
});

test('an upload in progress shows its percentage and holds back posting', async () => {
  const upload = jest.fn(() => new Promise(() => {}));
  await renderForm({ upload });
  await pressButton('Library');

  act(() => upload.mock.lastCall[1].onProgress(0.4));

  expect(screen.getByText('Uploading 40%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Uploading…')).toBeDisabled();
});

test('removing a file aborts its upload', async () => {
  const upload = jest.fn(() => new Promise(() => {}));
  await renderForm({ upload });
  await pressButton('Library');

  await pressButton('Remove Photo 1');

  expect(upload.mock.lastCall[1].signal.aborted).toBe(true);
  expect(screen.getByLabelText('Post review')).toBeEnabled();
});

test('after a failed upload, Retry attaches the photo', async () => {
  const upload = jest.fn(async () => UPLOADED_URL).mockImplementationOnce(failUpload);
  const { createReview } = await renderForm({ upload });
  await fillReview();
  await pressButton('Library');

  await pressButton('Retry');
  await pressButton('Post review');

  expectPostedWith(createReview, [UPLOADED_URL]);
});

test('"Post text only" leaves out the uploads that succeeded too', async () => {
  const upload = jest.fn(async () => UPLOADED_URL).mockImplementationOnce(failUpload);
  const { createReview } = await renderForm({ upload, files: [VIDEO, PHOTO] });
  await fillReview();
  await pressButton('Library');

  await pressButton('Post text only');

  expectPostedWith(createReview, []);
});

test('an upload that the server no longer accepts can be sent again', async () => {
  const { createReview, mediaStore } = await renderForm();
  createReview.mockRejectedValueOnce(new ShopError(ErrorCode.MEDIA_REJECTED));
  await fillReview();
  await pressButton('Library');
  await pressButton('Post review');

  await pressButton('Retry');

  expect(mediaStore.upload).toHaveBeenCalledTimes(2);
});

test('a failed post shows the error and keeps the text', async () => {
  const { createReview } = await renderForm();
  createReview.mockRejectedValueOnce(new ShopError(ErrorCode.TIMEOUT));
  await fillReview();

  await pressButton('Post review');

  expect(await screen.findByText(/^This is taking longer/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(REVIEW.text)).toBeOnTheScreen();
});

test('a draft outlives a restart, and its unfinished upload resumes', async () => {
  await renderForm({ upload: () => new Promise(() => {}) });
  await fillReview();
  await pressButton('Library');
  screen.unmount();

  const { createReview } = await renderForm();
  await pressButton('Post review');

  expectPostedWith(createReview, [UPLOADED_URL]);
});

test('posting deletes the draft and its files', async () => {
  const draftKey = `personal:draft:review:order:${PRODUCT.id}`;
  const { mediaPicker } = await renderForm();
  await fillReview();
  await pressButton('Library');
  expect(await readStoredValue(draftKey)).not.toBeNull();

  await pressButton('Post review');

  expect(await readStoredValue(draftKey)).toBeNull();
  expect(mediaPicker.deleteFile).toHaveBeenCalledWith(PHOTO);
});

test('without a media store, the form offers no attachments', async () => {
  await renderForm({
    callables: { getServerStatus: () => ({ now: Date.now(), isMediaEnabled: false }) },
  });

  await fillReview();

  expect(screen.queryByLabelText('Library')).not.toBeOnTheScreen();
});

test('an undelivered order has no review form', async () => {
  await renderForm({
    documents: { ...BUYER_DOCUMENTS, 'orders/order': { ...DELIVERED_ORDER, status: 'shipped' } },
  });

  expect(await screen.findByText('Not ready for a review yet')).toBeOnTheScreen();
});

test('an inquiry sent again after a timeout repeats the same request', async () => {
  const createInquiry = jest.fn().mockRejectedValue(new ShopError(ErrorCode.TIMEOUT));
  await renderForm({
    route: ['WriteInquiry', { productId: PRODUCT.id }],
    callables: { createInquiry },
  });
  fireEvent.changeText(await screen.findByLabelText('Your question'), 'Is the bulb included?');

  await pressButton('Send question');
  await pressButton('Send question');

  const [[firstRequest], [secondRequest]] = createInquiry.mock.calls;
  expect(firstRequest.draftId).toEqual(expect.any(String));
  expect(secondRequest).toEqual(firstRequest);
});
