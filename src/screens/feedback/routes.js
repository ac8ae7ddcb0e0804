import { InquiryScreen } from './InquiryScreen';
import { MyFeedbackScreen } from './MyFeedbackScreen';
import { WriteInquiryScreen } from './WriteInquiryScreen';
import { WriteReviewScreen } from './WriteReviewScreen';

export const feedbackRoutes = [
  { name: 'WriteReview', path: 'orders/:orderId/review/:productId', component: WriteReviewScreen },
  { name: 'WriteInquiry', path: 'products/:productId/inquiry', component: WriteInquiryScreen },
  { name: 'Inquiry', path: 'inquiries/:inquiryId', component: InquiryScreen },
  { name: 'MyFeedback', path: 'my-feedback', component: MyFeedbackScreen },
].map((route) => ({ ...route, requiresSignIn: true }));
