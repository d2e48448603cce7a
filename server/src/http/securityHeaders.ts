const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  // React Native for Web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  // Photos stay on the yards' own sites.
  "img-src 'self' https: data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

export const SECURITY_HEADERS = {
  'content-security-policy': CONTENT_SECURITY_POLICY,
  'cross-origin-opener-policy': 'same-origin',
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  // Browsers heed it only over https, which is to say behind a proxy.
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};
