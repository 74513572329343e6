/** Settings for development and tests. The keys are test values and protect nothing. */
export const defaultSettings = {
  AGENCY_NAME: 'Sample Wildlife Agency',
  AGENCY_PHONE: '(207) 555-0100',
  AGENCY_EMAIL: 'help@agency.example',
  SMTP_URL: 'smtp://mail.example',
  PAYMENT_PAGE_URL: 'https://pay.example/checkout',
  PAYMENT_NOTICE_SECRET: 'whsec_cGluZXdhdGVyLXRlc3Qtbm90aWNlLXNlY3JldC0wMDAx',
  LICENSE_SIGNING_KEY: 'MC4CAQAwBQYDK2VwBCIEIHBpbmV3YXRlci10ZXN0LXNpZ25pbmcta2V5LTAwMDAx',
  RATE_LIMIT_PER_MINUTE: '100000000',
  LOG_LEVEL: 'error',
};
