import { Divider, ProductLink } from '@/components';

/** The head of a post's card, where the screen does not already show the product. */
export function PostHeader({ product }) {
  return (
    <>
      <ProductLink product={product} imageSize={48} />
      <Divider />
    </>
  );
}
