// Whom the audit names on a live project: the owner of the credential, as Google knows them.
import { OAuth2Client, type GoogleAuth } from 'google-auth-library';

export async function nameOfCredential(
  auth: GoogleAuth,
  google = new OAuth2Client(),
): Promise<string> {
  const token = await auth.getAccessToken();
  const email = token && (await google.getTokenInfo(token)).email;
  if (email) return email.toLowerCase();
  throw new Error('The credential names nobody. Run `gcloud auth application-default login`.');
}
