export type InstanceKind = 'cloud' | 'onprem';

/** A saved site. It holds no personal data: the token and the email are in secure storage. */
export interface Instance {
  id: string;
  name: string;
  baseUrl: string;
  kind: InstanceKind;
}
