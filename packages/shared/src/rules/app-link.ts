/** The links that bring a person to the app, and the server addresses that people type or paste. */
import { emailSchema } from '../types/common';

/** The native app's `scheme`, in its app.json. */
const NATIVE_LINK = 'fleettyres://join';

/** ASCII only and no "name@" part, so that the host which a user confirms cannot pass for another. */
const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d-]+(?:\.[a-z\d-]+)*|\[[\da-f:]+\])\.?(?::(\d{1,5}))?(?:[/?#]\S*)?$/i;
const USUAL_PORTS: Record<string, number> = { http: 80, https: 443 };
const HIGHEST_PORT = 65_535;

export interface AppLink {
  /** An origin, such as `https://tyres.example.com`. */
  server: string;
  /** Whom it invites. */
  email: string | null;
}

/** The address goes after "#", which a browser never sends, so that it reaches no proxy's log. */
export const appLink = (publicUrl: string, email?: string | null): string =>
  `${publicUrl.replace(/\/+$/, '')}/app/${email ? `#email=${encodeURIComponent(email)}` : ''}`;

export const nativeAppLink = ({ server, email }: AppLink): string =>
  `${NATIVE_LINK}?server=${encodeURIComponent(server)}${email ? `&email=${encodeURIComponent(email)}` : ''}`;

function originOf(address: string): string | null {
  const [, scheme = 'https', host, port] = ADDRESS.exec(address.toLowerCase()) ?? [];
  if (!host || Number(port) > HIGHEST_PORT) return null;
  const isUsualPort = port === undefined || Number(port) === USUAL_PORTS[scheme];
  return `${scheme}://${host}${isUsualPort ? '' : `:${Number(port)}`}`;
}

/** Reads either kind of link, or a bare host. One server gives one origin, however it was written. */
export function readAppLink(text: string): AppLink | null {
  const link = text.trim();
  const values = new URLSearchParams(link.split(/[?#]/).slice(1).join('&'));
  const server = originOf(link.startsWith(NATIVE_LINK) ? (values.get('server') ?? '') : link);
  return server === null ? null : { server, email: emailSchema.safeParse(values.get('email')).data ?? null };
}
