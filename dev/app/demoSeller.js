// The demo shop's seller. Every detail is made up, and legal.html is in dev/public.

export function buildDemoSeller(appUrl) {
  return {
    name: 'Showcart Demo Co., Ltd.',
    representative: 'Sora Kim',
    registrationNumber: '000-00-00000',
    mailOrderNumber: '2027-Seoul Mapo-0000',
    address: '1 Example-ro, Mapo-gu, Seoul',
    supportPhone: '080-000-0000',
    supportEmail: 'help@example.com',
    termsUrl: `${appUrl}/legal.html#terms`,
    privacyUrl: `${appUrl}/legal.html#privacy`,
  };
}
