import { isSameCredential, type Keyed } from '../../../domain/access/matching';
import type { Read } from '../../database/queries/people';
import type { CredentialPeriodRow } from '../../database/tables/permissions';

/** Says whose a credential was at a time: the person's who asks, unless it was someone else's. */
export class Ownership {
  constructor(
    private readonly credentials: readonly Keyed[],
    /** Of anyone who had one of these credentials. */
    private readonly periods: readonly CredentialPeriodRow[],
    private readonly isOther: (holder: number) => boolean,
  ) {}

  owned(credential: Keyed, at: number): boolean {
    if (!this.credentials.some(each => isSameCredential(each, credential)))
      return false;
    const periods = this.periodsOf(credential);
    const then = periods.filter(
      ({ since, until }) => since <= at && at < (until ?? Infinity),
    );
    // It stays on a revoked permission when it is handed on, so of several it is theirs who got it last.
    const gotAt = ({
      credentialId,
      permissionId,
    }: CredentialPeriodRow): number =>
      Math.min(
        ...periods
          .filter(
            each =>
              each.credentialId === credentialId &&
              each.permissionId === permissionId,
          )
          .map(({ since }) => since),
      );
    const last = Math.max(...then.map(gotAt));
    return (
      then.length === 0 ||
      then.some(each => gotAt(each) === last && !this.isOther(each.holder))
    );
  }

  /** A read under another's name is theirs, unless that is only a permission for a whole class of vehicles. */
  ownsRead(read: Read, leftBehind: readonly CredentialPeriodRow[]): boolean {
    const credential = { key: read.credentialKey ?? '', value: read.plate };
    const { holder, method, at } = read;
    const isAmong = (periods: readonly CredentialPeriodRow[]): boolean =>
      periods.some(
        each => each.holder === holder && isSameCredential(each, credential),
      );
    if (
      holder === null ||
      isAmong(leftBehind) ||
      (method === 'vehicle_ai' && !isAmong(this.periods))
    )
      return this.owned(credential, at);
    return (
      !this.isOther(holder) &&
      this.credentials.some(each => isSameCredential(each, credential))
    );
  }

  isShared(credential: Keyed): boolean {
    return this.periodsOf(credential).some(({ holder }) =>
      this.isOther(holder),
    );
  }

  private periodsOf(credential: Keyed): CredentialPeriodRow[] {
    return this.periods.filter(each => isSameCredential(each, credential));
  }
}
