import { createPrivateKey, type KeyObject } from "node:crypto";
import { readFileSync } from "node:fs";

import { readChoice, readList, readOptional, readRequired, type Environment } from "../../settings/readers";
import { StartupError } from "../../settings/StartupError";

/** Apple takes a short-lived JWT, signed with the operator's key, as the client secret. */
export interface SecretSigningKey {
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export interface ProviderSettings {
  id: string;
  label: string;
  issuer: string;
  clientId: string;
  clientSecret: string | SecretSigningKey | undefined;
  usesFormPost: boolean;
}

export interface SocialSignInSettings {
  providers: ProviderSettings[];
  /** Where the relay may send its code, besides the web app and the app's own scheme. */
  extraRedirectUris: string[];
}

function isSecureIssuer(value: string): boolean {
  const url = URL.parse(value);
  return url?.protocol === "https:" || (url?.protocol === "http:" && ["localhost", "127.0.0.1"].includes(url.hostname));
}

function readSigningKey(environment: Environment, prefix: string): SecretSigningKey | undefined {
  const keyPath = readOptional(environment, `${prefix}KEY_FILE`);
  if (keyPath === undefined) return undefined;
  const teamId = readRequired(environment, `${prefix}TEAM_ID`, "the team id that the key belongs to");
  const keyId = readRequired(environment, `${prefix}KEY_ID`, "the key's id");
  try {
    return { teamId, keyId, privateKey: createPrivateKey(readFileSync(keyPath)) };
  } catch {
    throw new StartupError(`${prefix}KEY_FILE is invalid: set it to the path of the provider's .p8 private key.`);
  }
}

function readProvider(environment: Environment, name: string): ProviderSettings {
  const id = name.toLowerCase();
  const prefix = `OIDC_${id.toUpperCase()}_`;
  return {
    id,
    label: readOptional(environment, `${prefix}LABEL`) ?? id.charAt(0).toUpperCase() + id.slice(1),
    issuer: readRequired(environment, `${prefix}ISSUER`, "the provider's https issuer URL", isSecureIssuer),
    clientId: readRequired(environment, `${prefix}CLIENT_ID`, "the client id that the provider issued"),
    clientSecret: readSigningKey(environment, prefix) ?? readOptional(environment, `${prefix}CLIENT_SECRET`),
    usesFormPost: readChoice(environment, `${prefix}RESPONSE_MODE`, ["query", "form_post"]) === "form_post",
  };
}

export function readSocialSignInSettings(environment: Environment): SocialSignInSettings {
  const names = readList(environment, "OIDC_PROVIDERS", "names such as google", (name) => /^[\w-]+$/.test(name));
  return {
    providers: names.map((name) => readProvider(environment, name)),
    extraRedirectUris: readList(environment, "OIDC_APP_REDIRECT_URIS", "URLs", (uri) => URL.canParse(uri)),
  };
}
