// The font files, keyed by family name.
import Ionicons from '@expo/vector-icons/Ionicons';
import { fonts } from './index';

export const FONT_SOURCES = {
  ...Ionicons.font,
  [fonts.regular]: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  [fonts.semiBold]: require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
  [fonts.bold]: require('pretendard/dist/public/static/Pretendard-Bold.otf'),
};
