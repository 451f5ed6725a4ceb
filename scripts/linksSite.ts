// The static site behind invite links: the files by which phones trust it, and a page for those without the app.
import { z } from 'zod';
import { optionalSetting, parseSettings, type SettingValues } from '@/config/settings';
import { expo } from '../app.json';
import { invitePage } from './invitePage';

const signersSchema = z
  .object({
    ANDROID_CERT_SHA256: optionalSetting(
      /^(([0-9a-f]{2}:){31}[0-9a-f]{2}(\s*,\s*|$))+$/i,
      'must be fingerprints of 32 pairs, as in 14:6D:…:E5, with commas between them',
    ),
    APPLE_TEAM_ID: optionalSetting(/^[A-Z0-9]{10}$/, 'must be 10 capital letters and digits'),
    APP_STORE_ID: optionalSetting(/^\d+$/, 'must be a number'),
  })
  .refine(
    ({ ANDROID_CERT_SHA256, APPLE_TEAM_ID }) => ANDROID_CERT_SHA256 || APPLE_TEAM_ID,
    'EXPO_PUBLIC_LINKS_URL needs ANDROID_CERT_SHA256, APPLE_TEAM_ID or both',
  );

/** Each file's text, by its path from the site's root. */
export function linksSiteFiles(values: SettingValues): Record<string, string> {
  const { ANDROID_CERT_SHA256, APPLE_TEAM_ID, APP_STORE_ID } = parseSettings(signersSchema, values);
  const files: Record<string, string> = {};
  const stores: Record<string, string> = {};

  if (ANDROID_CERT_SHA256) {
    const target = {
      namespace: 'android_app',
      package_name: expo.android.package,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256.toUpperCase().match(/[^\s,]+/g),
    };
    const statement = { relation: ['delegate_permission/common.handle_all_urls'], target };
    files['.well-known/assetlinks.json'] = JSON.stringify([statement]);
    stores['Google Play'] = `https://play.google.com/store/apps/details?id=${expo.android.package}`;
  }
  if (APPLE_TEAM_ID) {
    const appIDs = [`${APPLE_TEAM_ID}.${expo.ios.bundleIdentifier}`];
    const details = [{ appIDs, components: [{ '/': '/join*' }] }];
    files['.well-known/apple-app-site-association'] = JSON.stringify({ applinks: { details } });
  }
  if (APP_STORE_ID) stores['App Store'] = `https://apps.apple.com/app/id${APP_STORE_ID}`;
  return { ...files, 'join/index.html': invitePage(expo.scheme, stores) };
}
