// The page that a link to an invite, a profile, a reel or a post shows where the phone has not handed it to the app.
import { readFileSync } from 'node:fs';
import { escape } from 'es-toolkit/string';
import { PIECE_KINDS } from '@domain/engagement/piece';
import { INVITE_PARAMETER } from '@domain/groups/invite';
import { LANGUAGES, type Language } from '@domain/language';
import { MEMBER_PARAMETER } from '@domain/people/profileLink';
import { createLocale } from '@/i18n/locale';

const STYLE = `
  html { min-height: 100%; background: linear-gradient(#87ceeb, #c5e8f7, #e8f6ff); }
  body { max-width: 24rem; margin: auto; padding: 20px; color: #1a2840; font: 1rem/1.5 system-ui, sans-serif; text-align: center; }
  svg { width: 72px; height: 72px; border-radius: 18px; }
  section { margin: 10px 0; padding: 14px; border: 1.5px solid #fffd; border-radius: 24px; background: #fff4; }
  p { margin: 0 0 10px; }
  a { display: inline-block; padding: 12px; color: #095588; font-weight: 600; }
  section a { display: block; border-radius: 14px; background: linear-gradient(#0d7bc5, #085a9b); color: #fff; text-decoration: none; }
`;

function invitationIn(language: Language): string {
  const { t, direction } = createLocale(language);
  const [help, open] = [t('sharing.inviteHelp'), t('sharing.openInvite')].map(escape);
  return `<section lang="${language}" dir="${direction}"><p>${help}</p><a>${open}</a></section>`;
}

/** `stores` holds each app store's address under its name. */
export function invitePage(scheme: string, stores: Record<string, string>): string {
  const storeLinks = Object.entries(stores).map(([name, url]) => `<a href="${url}">${name}</a>`);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="referrer" content="no-referrer">
<title>استكان · Istikan</title>
<style>${STYLE}</style>
<main>
${readFileSync('assets/mark.svg', 'utf8')}
${LANGUAGES.map(invitationIn).join('\n')}
${storeLinks.join('\n')}
</main>
<script>
  const query = new URLSearchParams(location.search);
  const parameter = ${JSON.stringify([MEMBER_PARAMETER, ...PIECE_KINDS])}.find((name) => query.has(name)) ?? '${INVITE_PARAMETER}';
  const href = '${scheme}://join?' + parameter + '=' + encodeURIComponent(query.get(parameter));
  for (const link of document.querySelectorAll('section a')) link.href = href;
</script>
</html>
`;
}
