import type { LegalLink } from '@/services/services';

/** A document with neither a configured nor a default URL has no link. */
export function createLegalLinks(defaultTermsUrl = '', defaultPrivacyUrl = ''): LegalLink[] {
  return [
    { label: 'Terms of Use', url: process.env.EXPO_PUBLIC_TERMS_URL || defaultTermsUrl },
    { label: 'Privacy Policy', url: process.env.EXPO_PUBLIC_PRIVACY_URL || defaultPrivacyUrl },
  ].filter(({ url }) => url !== '');
}
